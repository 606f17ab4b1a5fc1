import type { Message } from "@business-messaging/contract";
import { memo, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, Text, View } from "react-native";
import { useMe } from "@/hooks/useMe";

/** Tells a screen reader that a message has come in. */
export const Announcer = memo(function Announcer({ newest }: { newest?: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const myId = useMe().id;
  const [openedAt] = useState(newest?.createdAt ?? "");
  const incoming =
    newest?.senderId && newest.senderId !== myId && newest.createdAt > openedAt ? newest : undefined;
  const words = incoming && t("conversation.announcement", { name: incoming.senderName });
  const id = incoming?.id;

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [id, words]);

  // Browsers have no such call: they read out what changes in a live region.
  return (
    Platform.OS === "web" && (
      <View aria-live="polite" style={styles.unseen}>
        <Text key={id}>{words}</Text>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});

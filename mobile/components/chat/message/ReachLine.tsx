import type { Message } from "@business-messaging/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/core/theme";
import { selectIsOnline } from "@/store/connection";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { loadReach } from "@/store/message-actions";
import { selectReach } from "@/store/rows";
import { useConversationScope } from "../conversation-context";
import { InlineAction } from "./InlineAction";

/** "Read by 12 of 14" under the sender's own targeted message, kept live. */
export function ReachLine({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const { openSheet } = useConversationScope();
  const { id } = message;
  const reach = useAppSelector((state) => selectReach(state, id));
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    // Without the counts the line still opens the sheet, which words the failure.
    if (isOnline) dispatch(loadReach(id)).catch(() => undefined);
  }, [dispatch, id, isOnline]);

  const total = reach?.recipientCount;
  const parts = reach
    ? [
        t("reach.read", { number: reach.readCount, total }),
        ...(message.asksConfirmation ? [t("reach.confirmedShort", { number: reach.confirmedCount })] : []),
      ]
    : [t("actions.reach")];
  const isComplete = reach && (message.asksConfirmation ? reach.confirmedCount : reach.readCount) === total;
  return (
    <View style={styles.line}>
      <InlineAction
        icon="checkmark-done"
        color={isComplete ? "success" : "accent"}
        label={parts.join(" · ")}
        hint={t("actions.reach")}
        onPress={() => openSheet("reach", message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: 6, paddingBottom: space.sm, paddingHorizontal: space.xs },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, confirm, Row } from "@/components/ui";
import { errorText } from "@/core/i18n";
import { space } from "@/core/theme";
import { selectIsOnline } from "@/store/connection";
import { draftChanged, selectDraft } from "@/store/drafts";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectMessage } from "@/store/messages";
import { discardMessage, retryMessage, type OutboxEntry } from "@/store/outbox";
import { useConversationScope } from "../conversation-context";
import { AudienceLine } from "./AudienceLine";
import { Bubble } from "./Bubble";
import { Footnote } from "./Footnote";
import { QuoteBlock } from "./QuoteBlock";
import { RichText } from "./RichText";
import { TextWithTail } from "./TranslatedText";

/** The reader's own message before the server has stored it, or after the server refused it. */
export function OutgoingBubble({
  entry,
  startsGroup,
}: {
  entry: OutboxEntry;
  startsGroup: boolean;
}): ReactNode {
  const { t } = useTranslation("chat");
  const isOnline = useAppSelector(selectIsOnline);
  const quoted = useAppSelector((state) =>
    entry.replyToId ? selectMessage(state, entry.channelId, entry.replyToId) : undefined,
  );
  const isRefused = entry.status === "failed";
  return (
    <Bubble
      isOwn
      look={isRefused ? "refused" : "own"}
      startsGroup={startsGroup}
      below={isRefused && <Remedies entry={entry} />}
    >
      {entry.targetRoleIds && <AudienceLine target={entry} isOnAccent={!isRefused} />}
      {quoted && <QuoteBlock quote={quoted} isOnAccent={!isRefused} />}
      {isRefused ? (
        <>
          <RichText text={entry.body} />
          <View accessible role="alert">
            <Footnote strong icon="alert-circle" color="danger" text={errorText(entry.failure)} />
          </View>
        </>
      ) : (
        <TextWithTail
          text={<RichText text={entry.body} color="onAccent" />}
          tail={
            <View testID="queued" style={styles.clock}>
              <Footnote
                icon="time-outline"
                color="onAccent"
                text={t(isOnline ? "outgoing.sending" : "outgoing.queued")}
              />
            </View>
          }
        />
      )}
    </Bubble>
  );
}

function Remedies({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const dispatch = useAppDispatch();
  const { focusComposer, isReadOnly } = useConversationScope();
  const { clientId, channelId, body, replyToId, targetRoleIds, targetAreaId, asksConfirmation } = entry;
  const draft = useAppSelector((state) => selectDraft(state, channelId));

  async function edit(): Promise<void> {
    // Joining the two texts could send one of them to the other's audience.
    const question = {
      title: t("outgoing.replaceDraft"),
      message: draft.body.slice(0, 200),
      confirmLabel: t("outgoing.replace"),
      destructive: true,
    };
    if (draft.body.trim() && !(await confirm(question))) return;
    dispatch(draftChanged({ channelId, body, replyToId, targetRoleIds, targetAreaId, asksConfirmation }));
    dispatch(discardMessage(clientId));
    focusComposer();
  }

  return (
    <Row wrap gap={0} style={styles.remedies}>
      {!isReadOnly && <Button compact variant="text" label={t("common:actions.edit")} onPress={edit} />}
      <Button
        compact
        variant="text"
        label={t("common:actions.retry")}
        onPress={() => dispatch(retryMessage(clientId))}
      />
      <Button
        compact
        variant="text"
        label={t("outgoing.discard")}
        onPress={() => dispatch(discardMessage(clientId))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { marginStart: "auto" },
  remedies: { justifyContent: "flex-end", marginEnd: -space.xs },
});

import { chatLimits, isLeader, parseCommand } from "@business-messaging/contract";
import { memo, useCallback, useState, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { shallowEqual } from "react-redux";
import { CelebrateSheet } from "@/components/coins/CelebrateSheet";
import { IconButton, Notice, Text } from "@/components/ui";
import { errorText, useFormat } from "@/core/i18n";
import { makeStyles, space } from "@/core/theme";
import { useDirectory } from "@/hooks/useDirectory";
import { useMe } from "@/hooks/useMe";
import { selectChannel } from "@/store/channels";
import { draftChanged, selectDraft, type Draft } from "@/store/drafts";
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks";
import { selectOutbox, sendMessage } from "@/store/outbox";
import { useConversationScope } from "../conversation-context";
import { conversationWidth } from "../list/ItemRow";
import { AudienceStrip, ReplyStrip } from "./DraftStrips";
import { MessageInput } from "./MessageInput";
import { QuickReplySheet, Shortcuts } from "./Shortcuts";
import { TargetSheet } from "./TargetSheet";

export interface ComposerOptions {
  /** Above the text box. */
  accessory?: ReactNode;
  placeholder?: string;
  /** Amber, for what only agents will read. */
  tone?: "note";
  /** Keeps this draft apart from the conversation's own. */
  draftId?: string;
  /** Sends instead of the outbox. The text stays until it resolves, and a rejection is shown. */
  onSend?: (body: string) => Promise<void>;
}

interface ComposerProps extends ComposerOptions {
  channelId: string;
  inputRef: RefObject<TextInput | null>;
  onSent: () => void;
}

/** The count of characters shows from here on. */
const nearLimit = chatLimits.messageLength - 200;

/** All that the composer shows of a draft outside its text box. It stays the same from key to key. */
function outlineOf({
  body,
  ...options
}: Draft): Omit<Draft, "body"> & { isEmpty: boolean; isBlank: boolean; shownLength: number } {
  const { length } = body.trim();
  return {
    ...options,
    isEmpty: body === "",
    isBlank: length === 0,
    shownLength: length < nearLimit ? 0 : length,
  };
}

export const Composer = memo(function Composer(props: ComposerProps): ReactNode {
  const { channelId, draftId = channelId, inputRef, onSend, onSent } = props;
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const me = useMe();
  const roles = useDirectory()?.roles ?? [];
  const { kind } = useConversationScope();
  const store = useAppStore();
  const currentBody = () => selectDraft(store.getState(), draftId).body;
  const { isEmpty, isBlank, shownLength, ...draft } = useAppSelector(
    (state) => outlineOf(selectDraft(state, draftId)),
    shallowEqual,
  );
  const isMyTurn = useAppSelector(
    (state) =>
      (selectChannel(state, channelId)?.lastMessage?.senderId ?? me.id) !== me.id &&
      selectOutbox(state, channelId).length === 0,
  );
  const [sheet, setSheet] = useState<"target" | "replies" | "celebrate" | null>(null);
  const [attempt, setAttempt] = useState<{ isSending?: boolean; error?: unknown }>({});

  const isTooLong = shownLength > chatLimits.messageLength;
  const canSend = !isBlank && !isTooLong && !attempt.isSending;
  const isTargeted = Boolean(draft.targetRoleIds?.length);
  const mayTarget = (kind === "role" || kind === "location") && isLeader(me, roles);
  const change = (changes: Partial<Draft>) => void dispatch(draftChanged({ channelId: draftId, ...changes }));
  const closeSheet = () => setSheet(null);
  // These keep their identity, so that sending does not draw their buttons again.
  const openTarget = useCallback(() => setSheet("target"), []);
  const openReplies = useCallback(() => setSheet("replies"), []);
  const openCelebrate = useCallback(() => setSheet("celebrate"), []);

  async function sendDirectly(text: string, deliver: (body: string) => Promise<void>): Promise<void> {
    const written = currentBody();
    setAttempt({ isSending: true });
    try {
      await deliver(text);
      // Whatever was typed while it was on its way stays.
      change({ body: currentBody().replace(written, "") });
      setAttempt({});
      onSent();
    } catch (error) {
      setAttempt({ error });
    }
  }

  function send(text: string): void {
    if (onSend) return void sendDirectly(text, onSend);
    const command = parseCommand(text);
    if (command?.name === "celebrate" && kind !== "ticket") {
      if (!command.argument) change({ body: "" });
      return setSheet("celebrate");
    }
    const { replyToId, targetRoleIds, targetAreaId, asksConfirmation } = draft;
    const extras = command
      ? {}
      : { replyToId, ...(isTargeted && { targetRoleIds, targetAreaId, asksConfirmation }) };
    dispatch(sendMessage({ channelId, body: text, ...extras }));
    if (draftId !== channelId) change({ body: "" });
    onSent();
  }

  function submit(): void {
    if (canSend) send(currentBody().trim());
    // In a browser the button took the focus, and with it a phone's keyboard.
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.bar, props.tone === "note" && styles.note]}>
      <View style={styles.column}>
        {props.accessory}
        {attempt.error !== undefined && <Notice tone="red" text={errorText(attempt.error)} />}
        {draft.replyToId && (
          <ReplyStrip
            channelId={channelId}
            messageId={draft.replyToId}
            onCancel={() => change({ replyToId: undefined })}
          />
        )}
        {isTargeted ? (
          <AudienceStrip channelId={channelId} draft={draft} onEdit={openTarget} onChange={change} />
        ) : (
          <Shortcuts
            onTarget={mayTarget && !draft.replyToId ? openTarget : undefined}
            onReply={
              isEmpty && !onSend && kind !== "ticket" && (isMyTurn || draft.replyToId) ? send : undefined
            }
          />
        )}
        <MessageInput
          channelId={channelId}
          inputRef={inputRef}
          draftId={draftId}
          placeholder={props.placeholder ?? t("composer.placeholder")}
          isInvalid={isTooLong}
          takesCommands={!onSend}
          onChange={(text) => change({ body: text })}
          onSubmit={submit}
          onEscape={() => change({ replyToId: undefined })}
          leading={
            kind !== "ticket" && (
              <IconButton
                icon="gift-outline"
                color="muted"
                label={t("composer.celebrate")}
                onPress={openCelebrate}
                style={styles.button}
              />
            )
          }
          trailing={
            <>
              {/* Hidden while there is text, which is quicker than making it again after each message. */}
              {!onSend && (
                <View style={!isEmpty && styles.hidden}>
                  <IconButton
                    icon="flash-outline"
                    color="muted"
                    label={t("composer.quickReplies")}
                    onPress={openReplies}
                    style={styles.button}
                  />
                </View>
              )}
              <IconButton
                icon="send"
                variant="primary"
                label={t("composer.send")}
                disabled={!canSend}
                onPress={submit}
                style={styles.button}
              />
            </>
          }
        />
        {shownLength > 0 && (
          <Text
            variant="caption"
            align="end"
            color={isTooLong ? "danger" : "muted"}
            role={isTooLong ? "alert" : undefined}
            style={styles.count}
          >
            {isTooLong && `${errorText({ code: "message_too_long", max: chatLimits.messageLength })} `}
            {t("composer.length", {
              used: format.number(shownLength),
              max: format.number(chatLimits.messageLength),
            })}
          </Text>
        )}
      </View>
      {sheet === "target" && (
        <TargetSheet channelId={channelId} draft={draft} onChange={change} onClose={closeSheet} />
      )}
      {sheet === "replies" && <QuickReplySheet onPick={send} onClose={closeSheet} />}
      {sheet === "celebrate" && <CelebrateSheet visible channelId={channelId} onClose={closeSheet} />}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  note: { backgroundColor: tones.amber.fill, borderColor: tones.amber.text },
  column: {
    width: "100%",
    maxWidth: conversationWidth,
    alignSelf: "center",
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  hidden: { display: "none" },
  button: { marginBottom: 2 },
  count: { paddingTop: space.xs, paddingHorizontal: space.sm },
}));

import type { Channel, Message, Reach, ReactionEmoji } from "@business-messaging/contract";
import {
  fetchReach,
  patchMessage,
  postConfirmation,
  postDirectMessage,
  postReaction,
  removeMessage,
} from "@/services/chat";
import type { AppThunk } from ".";
import { confirmationGiven } from "./channels";
import { frameReceived } from "./events";
import { fetchInStep, inSession } from "./fetch-in-step";

/** Shows the server's answer at once. The frame that follows has the same version, and changes nothing. */
function changeMessage(request: () => Promise<Message>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = await inSession(request);
    dispatch(frameReceived({ type: "message.updated", message }, getState().session.user?.id ?? ""));
  };
}

export function editMessage({ id }: Pick<Message, "id">, body: string): AppThunk<Promise<void>> {
  return changeMessage(() => patchMessage(id, body));
}

export function deleteMessage({ id }: Pick<Message, "id">): AppThunk<Promise<void>> {
  return changeMessage(() => removeMessage(id));
}

export function toggleReaction({ id, reactions }: Message, emoji: ReactionEmoji): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const hasReacted = reactions?.[emoji]?.includes(getState().session.user?.id ?? "");
    return dispatch(changeMessage(() => postReaction(id, emoji, !hasReacted)));
  };
}

export function confirmMessage({
  id,
  channelId,
}: Pick<Message, "id" | "channelId">): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await inSession(() => postConfirmation(id));
    dispatch(confirmationGiven({ id, channelId }));
  };
}

export function openDirectMessage(userId: string): AppThunk<Promise<Channel>> {
  return async (dispatch) => {
    const { answer: channel, readerId } = await dispatch(fetchInStep(() => postDirectMessage(userId)));
    dispatch(frameReceived({ type: "channel.updated", channel }, readerId));
    return channel;
  };
}

export function loadReach(messageId: string): AppThunk<Promise<Reach>> {
  return async (dispatch) => {
    const { answer, raced, readerId } = await dispatch(fetchInStep(() => fetchReach(messageId)));
    const { recipientCount, readCount, confirmedCount } = answer;
    if (!raced.some((frame) => frame.type === "reach.updated" && frame.messageId === messageId))
      dispatch(
        frameReceived(
          { type: "reach.updated", messageId, recipientCount, readCount, confirmedCount },
          readerId,
        ),
      );
    return answer;
  };
}

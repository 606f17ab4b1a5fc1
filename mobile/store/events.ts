import type { ChannelCatchUp, MessagePage, ServerFrame } from "@business-messaging/contract";
import { createAction } from "@reduxjs/toolkit";

/** A frame from the socket. Reducers must bear getting one twice, late or out of order. */
export const frameReceived = createAction("server/frameReceived", (frame: ServerFrame, readerId: string) => ({
  payload: frame,
  meta: { readerId },
}));

/** The store is level with the server again: after each connect, and after each `directory.changed`. */
export const caughtUp = createAction("server/caughtUp");

/** The reader may no longer open this conversation. */
export const channelLost = createAction<string>("server/channelLost");

/** A fetched answer with the frames that arrived while it was under way, which may be newer than it. */
export interface Fetched<Answer> {
  answer: Answer;
  raced: ServerFrame[];
  readerId: string;
  language: string;
}

export type PagePlace = "latest" | "older" | "newer" | "around";

export const pageFetched = createAction<
  Fetched<MessagePage> & {
    channelId: string;
    place: PagePlace;
    /** For an older or newer page: the message that it continues from. */
    edgeId?: string;
  }
>("server/pageFetched");

export const changesFetched = createAction<Fetched<ChannelCatchUp[]>>("server/changesFetched");

import { chatLimits, fieldLimits, type SendRequest } from "@business-messaging/contract";
import { Refusal } from "../platform/refusal";

export type RawFrame = { type: string } & Record<string, unknown>;

const malformed = (cause: string): Refusal => new Refusal("malformed_frame", { cause });

export function parseFrame(data: Buffer, isBinary: boolean): RawFrame {
  if (isBinary) throw malformed("send text, not binary");
  let frame: Partial<RawFrame> | null;
  try {
    frame = JSON.parse(data.toString());
  } catch {
    throw malformed("it is not JSON");
  }
  if (typeof frame?.type !== "string") throw malformed("it is not an object with a type");
  return frame as RawFrame;
}

export const unknownFrameType = (): Refusal => malformed("its type is not known");

// Checked by hand: these frames come from every member for every message, and no form shares their rules.
interface Rule<Value> {
  expected: string;
  fits(value: unknown): value is Value;
}

const text: Rule<string> = {
  expected: "text without NUL characters",
  fits: (value): value is string => typeof value === "string" && !value.includes("\0"),
};
const id: Rule<string> = {
  expected: `text of 1 to ${fieldLimits.id} characters`,
  fits: (value): value is string =>
    text.fits(value) && value !== "" && value.length <= fieldLimits.id && value.isWellFormed(),
};
const roleIds: Rule<string[]> = {
  expected: `a list of at most ${chatLimits.targetRoles} ids`,
  fits: (value): value is string[] =>
    Array.isArray(value) && value.length <= chatLimits.targetRoles && value.every(id.fits),
};
const flag: Rule<boolean> = { expected: "true or false", fits: (value) => typeof value === "boolean" };
const time: Rule<string> = {
  expected: "an ISO 8601 time",
  fits: (value): value is string =>
    id.fits(value) && /^\d{4}-/.test(value) && !Number.isNaN(Date.parse(value)),
};

function required<Value>(frame: RawFrame, field: string, { expected, fits }: Rule<Value>): Value {
  const value = frame[field];
  if (!fits(value)) throw malformed(`${field} must be ${expected}`);
  return value;
}

function optional<Value>(frame: RawFrame, field: string, rule: Rule<Value>): Value | undefined {
  return frame[field] === undefined || frame[field] === null ? undefined : required(frame, field, rule);
}

export const readToken = (frame: RawFrame): string => required(frame, "token", text);

/** Without one, a send cannot be given its own answer. */
export const readClientId = (frame: RawFrame): string => required(frame, "clientId", id);

export function readSend(frame: RawFrame): SendRequest {
  return {
    clientId: readClientId(frame),
    channelId: required(frame, "channelId", id),
    body: required(frame, "body", text),
    targetRoleIds: optional(frame, "targetRoleIds", roleIds),
    targetAreaId: optional(frame, "targetAreaId", id),
    asksConfirmation: optional(frame, "asksConfirmation", flag),
    replyToId: optional(frame, "replyToId", id),
    seenThrough: frame.seenThrough === null ? null : optional(frame, "seenThrough", time),
  };
}

export function readCursorMove(frame: RawFrame): [channelId: string, messageId: string] {
  return [required(frame, "channelId", id), required(frame, "messageId", id)];
}

import { sessionEndedCloseCode } from "@business-messaging/contract";

/** Why the server closes a socket, as the arguments of `close`. */
export const closeReasons = {
  shuttingDown: [1001, "The server is shutting down"],
  serverError: [1011, "Something went wrong on the server"],
  eventsMissed: [1012, "Reconnect and catch up"],
  sessionEnded: [sessionEndedCloseCode, "Sign in to continue"],
  neverAuthenticated: [4408, "No auth frame came"],
  flooding: [4429, "Too many frames or sockets"],
} as const;

import type { Message } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectMessage } from "@/store/messages";
import type { MessageSheet } from "../conversation-context";
import { ActionsSheet } from "./ActionsSheet";
import { EditSheet } from "./EditSheet";
import { LanguagesSheet } from "./LanguagesSheet";
import { ReachSheet } from "./ReachSheet";

export interface OpenSheet {
  name: MessageSheet;
  message: Message;
}

const sheets = { actions: ActionsSheet, edit: EditSheet, languages: LanguagesSheet, reach: ReachSheet };

/** The sheet that is open on a message. It follows the message, and goes if that is deleted. */
export function MessageSheets({ name, message, onClose }: OpenSheet & { onClose: () => void }): ReactNode {
  const current = useAppSelector((state) => selectMessage(state, message.channelId, message.id)) ?? message;
  const Sheet = sheets[name];
  return !current.deletedAt && <Sheet message={current} onClose={onClose} />;
}

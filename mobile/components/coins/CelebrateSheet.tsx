import type { ReactNode } from "react";

interface CelebrateSheetProps {
  visible: boolean;
  channelId: string;
  onClose: () => void;
}

export function CelebrateSheet(_props: CelebrateSheetProps): ReactNode {
  return null;
}

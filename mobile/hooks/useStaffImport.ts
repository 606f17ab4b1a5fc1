import type { ImportOptions, ImportReport } from "@business-messaging/contract";
import { useRef, useState } from "react";
import { refreshAccount } from "@/core/auth/session-actions";
import { adminApi } from "@/services/admin";
import { failureOf, type Failure } from "@/services/api";
import { sendStaffFile, type StaffFile } from "@/services/staff-import";
import { useAppDispatch } from "@/store/hooks";

export interface ImportAttempt {
  file: StaffFile;
  options: ImportOptions;
  /** With neither, the server has not answered yet. */
  report?: ImportReport;
  failure?: Failure;
}

/** The latest preview or import, and a way to send another. */
export function useStaffImport(): [
  ImportAttempt | null,
  (file: StaffFile, options: ImportOptions) => Promise<void>,
] {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<ImportAttempt | null>(null);
  const sentCount = useRef(0);

  async function send(file: StaffFile, options: ImportOptions): Promise<void> {
    const turn = ++sentCount.current;
    setAttempt({ file, options });
    const answer = await sendStaffFile(file, options).then(
      (report) => ({ report }),
      (error: unknown) => ({ failure: failureOf(error) }),
    );
    if (turn === sentCount.current) setAttempt({ file, options, ...answer });
    if (options.preview) return;
    dispatch(adminApi.util.invalidateTags(["Admin"]));
    void dispatch(refreshAccount());
  }

  return [attempt, send];
}

import { importLimits, type ImportOptions, type ImportReport } from "@business-messaging/contract";
import { getDocumentAsync } from "expo-document-picker";
import { api, ApiError } from "./api";

export interface StaffFile {
  name: string;
  content: Blob;
}

/** Resolves to null if the admin cancels. Any type is offered, since systems disagree on what a CSV file's is. */
export async function pickStaffFile(): Promise<StaffFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, uri, file, size = 0 } = asset;
  const { megabytes } = importLimits;
  if (size > megabytes * 2 ** 20) throw new ApiError({ code: "request_too_large", status: 413, megabytes });
  // A browser's file is copied, so that what is imported is what was previewed. A phone's FormData reads its own copy.
  const content = file
    ? new Blob([await file.arrayBuffer()])
    : ({ uri, name, type: "text/csv" } as unknown as Blob);
  return { name, content };
}

export async function sendStaffFile({ content }: StaffFile, params: ImportOptions): Promise<ImportReport> {
  const body = new FormData();
  body.append("file", content);
  return (await api.post<ImportReport>("/admin/users/import", body, { params })).data;
}

export type Permission = "granted" | "askable" | "refused";

export interface SystemNotification {
  title: string;
  body?: string;
  onOpen(): void;
}

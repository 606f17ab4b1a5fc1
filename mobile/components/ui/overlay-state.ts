import { useSyncExternalStore } from "react";
import { errorText, i18n } from "@/core/i18n";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  /** The mounted hosts, innermost last. Only that one shows anything, since an open sheet covers the others. */
  hosts: string[];
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: { id: number; text: string; isError: boolean } | null;
}

let overlays: Overlays = { hosts: [], question: null, toast: null };
let toastCount = 0;
const listeners = new Set<() => void>();

function update(changes: Partial<Overlays>): void {
  overlays = { ...overlays, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOverlays(): Overlays {
  return useSyncExternalStore(subscribe, () => overlays);
}

export function registerHost(id: string): () => void {
  update({ hosts: [...overlays.hosts, id] });
  return () => {
    update({ hosts: overlays.hosts.filter((host) => host !== id) });
    if (overlays.hosts.length > 0) return;
    overlays.question?.answer(false);
    dismissToast();
  };
}

/** Asks in a dialog, and resolves to whether the member agreed. */
export function confirm(question: Question): Promise<boolean> {
  overlays.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      update({ question: null });
      resolve(confirmed);
    };
    update({ question: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
    destructive: true,
  });
}

export function toast(text: string, { isError = false }: { isError?: boolean } = {}): void {
  update({ toast: { id: ++toastCount, text, isError } });
}

/** Words a failed call and shows it. */
export function toastError(error: unknown): void {
  toast(errorText(error), { isError: true });
}

export function dismissToast(): void {
  update({ toast: null });
}

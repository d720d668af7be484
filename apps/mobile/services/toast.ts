import { createSignal } from "@/lib/signal";

export interface ToastMessage {
  text: string;
  tone?: "danger";
  action?: { label: string; onPress(): void };
}

export const toasts = createSignal<ToastMessage>();

/** A sheet's buttons would lie beneath a toast, so that a tap meant for one of them could undo. */
export const sheetOpened = createSignal<void>();

export function showToast(text: string, options?: Omit<ToastMessage, "text">): void {
  toasts.emit({ text, ...options });
}

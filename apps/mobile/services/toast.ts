import { createSignal } from "@/lib/signal";

export interface ToastMessage {
  text: string;
  tone?: "danger";
  action?: { label: string; onPress(): void };
}

export const toasts = createSignal<ToastMessage>();

export function showToast(text: string, options?: Omit<ToastMessage, "text">): void {
  toasts.emit({ text, ...options });
}

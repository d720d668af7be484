// For working on the device while a request is under way.
import type { SessionContext } from "./context";

/** The reply is awaited later, or never if the work in between fails. Until then its failure is not an unhandled one. */
export function inBackground<Reply>(reply: Promise<Reply>): Promise<Reply> {
  reply.catch(() => undefined);
  return reply;
}

/** A transport may need a turn of the event loop to send, which a busy database would not give it. */
export function letRequestLeave({ timers }: SessionContext): Promise<void> {
  return new Promise((resume) => timers.after(0, resume));
}

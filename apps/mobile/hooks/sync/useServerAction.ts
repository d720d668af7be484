import { useState } from "react";
import { messageOf } from "@/services/sync/apiClient";
import { showToast } from "@/services/toast";

interface ServerAction {
  busy: boolean;
  /** Gives false after telling the coach why it failed. */
  run(action: () => Promise<unknown>): Promise<boolean>;
}

export function useServerAction(): ServerAction {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(action) {
      setBusy(true);
      try {
        await action();
        return true;
      } catch (error) {
        showToast(messageOf(error), { tone: "danger" });
        return false;
      } finally {
        setBusy(false);
      }
    },
  };
}

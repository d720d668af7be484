import { useState } from "react";
import { useTranslation } from "react-i18next";
import { billing } from "@/services/billing";
import { showToast } from "@/services/toast";
import { useAppDispatch } from "@/store/hooks";
import { deviceChanged } from "@/store/slices/device";

type Request = "purchase" | "restore" | "cancel";

/** `ask` tells the coach the outcome, and gives whether premium is then on. */
export function useBilling(): { pending?: Request; ask(request: Request): Promise<boolean> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pending, setPending] = useState<Request>();

  async function ask(request: Request): Promise<boolean> {
    setPending(request);
    try {
      const { premium } = await billing[request]();
      dispatch(deviceChanged({ premium }));
      if (request === "restore" && !premium) showToast(t("settings.subscription.nothingToRestore"));
      else if (request !== "cancel" && premium) showToast(t("settings.subscription.unlocked"));
      return premium;
    } catch {
      showToast(t("settings.subscription.failed"), { tone: "danger" });
      return false;
    } finally {
      setPending(undefined);
    }
  }

  return { pending, ask };
}

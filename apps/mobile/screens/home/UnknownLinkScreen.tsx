import { useEffect } from "react";
import { i18n } from "@/lib/i18n";
import { goHome } from "@/navigation/actions";
import { showToast } from "@/services/toast";

export function UnknownLinkScreen(): null {
  useEffect(() => {
    // After a cold start the navigator takes actions only once it has finished mounting.
    const timer = setTimeout(() => {
      goHome();
      showToast(i18n.t("common.errors.unknownLink"));
    });
    return () => clearTimeout(timer);
  }, []);
  return null;
}

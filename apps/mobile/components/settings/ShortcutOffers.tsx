import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { shortcuts } from "@/services/shortcuts";

/** Keeps the home-screen shortcuts in the app's language. */
export function ShortcutOffers(): null {
  const { t } = useTranslation();
  useEffect(() => {
    shortcuts.offer([
      { title: t("settings.shortcuts.session"), link: "/app/ready-session", icon: "play" },
      { title: t("settings.shortcuts.assistant"), link: "/app/assistant", icon: "message" },
    ]);
  }, [t]);
  return null;
}

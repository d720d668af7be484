import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { notifier } from "@/services/notifier";

/** In a browser the navigator follows only the address bar, so a tapped reminder's link is handed to it here. */
export function useReminderTaps(): void {
  const linkTo = useLinkTo();
  useEffect(() => (Platform.OS === "web" ? notifier.onOpen(linkTo) : undefined), [linkTo]);
}

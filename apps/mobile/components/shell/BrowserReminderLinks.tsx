import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";
import { notifier } from "@/services/notifier";

/** Opens the screen of a tapped reminder. In a browser, the navigator never calls the `subscribe` of its linking. */
export function BrowserReminderLinks(): null {
  const linkTo = useLinkTo();
  useEffect(() => (Platform.OS === "web" ? notifier.onOpen(linkTo) : undefined), [linkTo]);
  return null;
}

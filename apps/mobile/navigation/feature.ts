import type { ComponentType } from "react";
import type { IconName } from "@/components/ui/Icon";
import type { TextKey } from "@/lib/i18n";

interface ScreenEntry {
  /** Its address under `/app/`. Params travel as text, in the path (`:eventId`) or the query. */
  path: string;
  /** A `require`, so that a screen's code runs only once it is opened. */
  load(): ComponentType;
  /** Also opens before there is any team. */
  teamless?: boolean;
}

export const MENU_GROUPS = ["training", "team", "reading", "app"] as const;

interface MenuEntry<Name> {
  group: (typeof MENU_GROUPS)[number];
  screen: Name;
  label: TextKey;
  icon: IconName;
}

/** What one feature adds to the app. */
export interface Feature<Params = Record<string, unknown>> {
  screens: { [Name in keyof Params]?: ScreenEntry };
  /** Rows of the More tab, for screens that need no params. */
  menu?: MenuEntry<keyof Params & string>[];
  /** Mounted once beside the navigator, for work such as reminders. It draws nothing. */
  Background?: ComponentType;
}

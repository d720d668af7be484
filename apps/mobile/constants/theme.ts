import type { Focus } from "@coach/domain";

const light = {
  page: "#F4FAF2",
  card: "#FFFFFF",
  inset: "#E8F1E5",
  raised: "#FFFFFF",
  border: "#DFEADC",
  text: "#142016",
  secondary: "#4A5F4E",
  accent: "#1F7A2B",
  onAccent: "#FFFFFF",
  accentSoft: "#E6F4E4",
  danger: "#B3261E",
  dangerSoft: "#FCE8E6",
  warning: "#7A4A00",
  warningSoft: "#FCEFD6",
  /** Text on a focus colour, in either theme. */
  onFocus: "#0C0A09",
  scrim: "#000000",
  shadow: "rgba(20, 32, 22, 0.14)",
};

const dark: typeof light = {
  page: "#000000",
  card: "#141414",
  inset: "#232323",
  raised: "#383838",
  border: "#262626",
  text: "#E8F2EA",
  secondary: "#A0B8A4",
  accent: "#9EF700",
  onAccent: "#0C0A09",
  accentSoft: "#24330F",
  danger: "#FF9A94",
  dangerSoft: "#3A1F1F",
  warning: "#FFC866",
  warningSoft: "#382B14",
  onFocus: "#0C0A09",
  scrim: "#000000",
  shadow: "rgba(0, 0, 0, 0.6)",
};

export type ColorName = keyof typeof light;

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  /** Bands and bars. */
  focus: Record<Focus, string>;
  /** A wash behind days and cards. */
  focusSoft: Record<Focus, string>;
  /** A focus area's name as text on a card. */
  focusText: Record<Focus, string>;
}

const focus = { circulation: "#30B0C7", firstTouch: "#7B61FF", oneVsOne: "#FF6B6B", goals: "#FFB020" };

export const themes: Record<"light" | "dark", Theme> = {
  light: {
    dark: false,
    colors: light,
    focus,
    focusSoft: { circulation: "#E8F6F9", firstTouch: "#F1EEFF", oneVsOne: "#FFEFEF", goals: "#FFF6E5" },
    focusText: { circulation: "#0E6C7D", firstTouch: "#5638E0", oneVsOne: "#B52F2F", goals: "#855400" },
  },
  dark: {
    dark: true,
    colors: dark,
    focus,
    focusSoft: { circulation: "#18282B", firstTouch: "#221F35", oneVsOne: "#301F1F", goals: "#2E2515" },
    focusText: { circulation: "#5FCFE3", firstTouch: "#B2A3FF", oneVsOne: "#FF9494", goals: "#FFC14D" },
  },
};

export const fonts = { regular: "Outfit-Regular", medium: "Outfit-SemiBold", bold: "Outfit-Bold" } as const;

export const layout = {
  gutter: 20,
  gap: 10,
  radius: 24,
  innerRadius: 16,
  pill: 999,
  target: 44,
  column: 560,
  tabBarHeight: 64,
} as const;

/** The colours that a coach picks a team's kit from. */
export const kitColors = {
  navy: "#12305F",
  blue: "#1D5FD1",
  sky: "#7CC4F2",
  green: "#14713A",
  lime: "#9EDC2F",
  yellow: "#F7B800",
  orange: "#F26A1B",
  red: "#C8102E",
  claret: "#6E1632",
  purple: "#55309B",
  black: "#141414",
  white: "#FFFFFF",
} as const;

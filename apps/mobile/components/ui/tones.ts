import type { ColorName } from "@/constants/theme";

export const TONE_COLORS = {
  neutral: { fill: "inset", ink: "text" },
  accent: { fill: "accentSoft", ink: "accent" },
  warning: { fill: "warningSoft", ink: "warning" },
  danger: { fill: "dangerSoft", ink: "danger" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type ToneName = keyof typeof TONE_COLORS;

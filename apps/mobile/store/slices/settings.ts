import { LANGUAGES, TONES } from "@coach/domain";
import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getCalendars, getLocales } from "expo-localization";
import { z } from "zod";
import { createFormat } from "@/lib/format";

const SUNDAY_FIRST_REGIONS = ["US", "CA", "MX", "BR", "JP", "IL", "IN", "ZA"];

/** Loose, so that what a newer version stored survives. */
export const settingsSchema = z.looseObject({
  language: z.enum(LANGUAGES).catch(() => (getLocales()[0]?.languageCode === "de" ? "de" : "en")),
  tone: z.enum(TONES).catch("normal"),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  reminderHour: z.int().min(0).max(23).catch(9),
  hour12: z.boolean().catch(() => getCalendars()[0]?.uses24hourClock === false),
  firstWeekday: z
    .literal([1, 6, 7])
    .catch(() => (SUNDAY_FIRST_REGIONS.includes(getLocales()[0]?.regionCode ?? "") ? 7 : 1)),
  activeTeamId: z.string().optional().catch(undefined),
  /** Whether teams that this device only views get reminders too. */
  remindForViewedTeams: z.boolean().catch(false),
  preferences: z.record(z.string(), z.unknown()).catch({}),
});

export type Settings = z.output<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: "settings",
  initialState: () => settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
    preferenceChanged: (state, { payload }: PayloadAction<{ key: string; value: unknown }>) => {
      state.preferences[payload.key] = payload.value;
    },
  },
});

export const { settingsChanged, preferenceChanged } = settingsSlice.actions;

type State = { settings: Settings };

export const selectFormat = createSelector(
  [
    (state: State) => state.settings.language,
    (state: State) => state.settings.hour12,
    (state: State) => state.settings.firstWeekday,
  ],
  createFormat,
);

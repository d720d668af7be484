import { addDays, addYears, recordSchemas } from "@coach/domain";
import { RECENT_DAYS } from "@coach/domain/attendance";
import { earlier } from "@coach/domain/calendar";
import { currentSeason } from "@coach/domain/seasons";
import { languageTag } from "@coach/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { i18n } from "@/lib/i18n";
import { billing } from "@/services/billing";
import { openRecords } from "@/services/localStore";
import { notifier } from "@/services/notifier";
import { setPageLanguage } from "@/services/page";
import { startSync } from "@/services/sync/startSync";
import { loadAttendance } from "./history";
import { store } from "./index";
import { selectRecords, selectTeams, selectToday } from "./selectors";
import { deviceChanged } from "./slices/device";
import { recordsChanged } from "./slices/records";
import { settingsChanged, settingsSchema } from "./slices/settings";

const SETTINGS_KEY = "settings";
const TYPES_AT_START = Object.keys(recordSchemas).filter((type) => type !== "attendance");

export async function startSettings(): Promise<void> {
  store.dispatch(settingsChanged(settingsSchema.parse(JSON.parse((await AsyncStorage.getItem(SETTINGS_KEY)) ?? "{}"))));
  let stored = store.getState().settings;
  const applyLanguage = (): void => {
    const tag = languageTag(stored.language, stored.tone);
    if (i18n.language === tag) return;
    void i18n.changeLanguage(tag);
    setPageLanguage(stored.language);
  };
  applyLanguage();
  store.subscribe(() => {
    if (store.getState().settings === stored) return;
    stored = store.getState().settings;
    applyLanguage();
    void AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(stored));
  });
}

async function readDevice(): Promise<void> {
  const [{ premium }, notifications] = await Promise.all([billing.getStatus(), notifier.permission()]);
  store.dispatch(deviceChanged({ now: Date.now(), premium, notifications }));
}

async function loadCurrentSeason(teamId: string): Promise<void> {
  const today = selectToday(store.getState(), teamId);
  const { countsFrom } = currentSeason(selectRecords(store.getState(), teamId));
  const recent = addDays(today, -RECENT_DAYS);
  await loadAttendance(teamId, { start: earlier(countsFrom, recent), end: addYears(today, 2) });
}

/** Fills the store from SQLite, and keeps it current from then on. */
export async function startStore(): Promise<void> {
  const [records] = await Promise.all([openRecords(), readDevice()]);
  records.subscribe((change) => store.dispatch(recordsChanged(change)));
  store.dispatch(recordsChanged({ records: await records.load({ types: TYPES_AT_START }) }));
  await Promise.all(selectTeams(store.getState()).map(({ id }) => loadCurrentSeason(id)));
  await startSync();

  setInterval(() => store.dispatch(deviceChanged({ now: Date.now() })), 30_000);
  AppState.addEventListener("change", (status) => status === "active" && void readDevice());
}

import { wallClockAt } from "@coach/domain";
import { i18n } from "@/lib/i18n";
import { newId } from "@/services/ids";
import { localStore } from "@/services/localStore";
import { deviceTimeZone } from "@/services/timeZone";
import { showToast } from "@/services/toast";
import { store } from "./index";
import { save } from "./save";
import { settingsChanged } from "./slices/settings";

export function switchTeam(activeTeamId: string): void {
  store.dispatch(settingsChanged({ activeTeamId }));
}

export async function addDemoTeam(): Promise<void> {
  const { demoSeason }: typeof import("@coach/content/demo") = require("@coach/content/demo");
  const teamId = newId();
  const timeZone = deviceTimeZone();
  const today = wallClockAt(Date.now(), timeZone).slice(0, 10);
  if (await save(demoSeason({ teamId, today, timeZone, language: store.getState().settings.language })))
    switchTeam(teamId);
}

/** For a team that is not shared. Nothing brings it back. */
export async function eraseTeam(teamId: string): Promise<void> {
  await localStore()
    .forgetTeam(teamId)
    .catch(() => showToast(i18n.t("common.errors.saveFailed"), { tone: "danger" }));
}

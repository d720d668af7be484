import { SyncAlerts } from "@/components/sync/SyncAlerts";
import type { Feature } from "@/navigation/feature";

export type SyncParams = {
  /** Of the active team by default. */
  TeamSync: { teamId?: string } | undefined;
  Join: { syncId?: string; server?: string; role?: "viewer" } | undefined;
  Account: undefined;
  Backup: undefined;
};

export const syncFeature: Feature<SyncParams> = {
  screens: {
    TeamSync: { path: "sync", load: () => require("./TeamSyncScreen").TeamSyncScreen },
    Join: { path: "join", teamless: true, load: () => require("./JoinScreen").JoinScreen },
    Account: { path: "account", teamless: true, load: () => require("./AccountScreen").AccountScreen },
    Backup: { path: "backup", teamless: true, load: () => require("./BackupScreen").BackupScreen },
  },
  menu: [
    { group: "team", screen: "TeamSync", label: "sync.title", icon: "cloud-outline" },
    { group: "app", screen: "Backup", label: "sync.backup.title", icon: "archive-outline" },
  ],
  Background: SyncAlerts,
};

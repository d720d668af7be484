import type { Feature } from "@/navigation/feature";

export type SyncParams = {
  TeamSync: undefined;
  Join: { syncId?: string; server?: string; role?: "viewer" } | undefined;
  Account: undefined;
  Backup: undefined;
};

export const syncFeature: Feature<SyncParams> = {
  screens: { Account: { path: "account", teamless: true, load: () => require("./AccountScreen").AccountScreen } },
};

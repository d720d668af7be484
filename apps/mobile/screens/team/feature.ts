import type { Feature } from "@/navigation/feature";

export type TeamParams = {
  Player: { playerId: string; teamId?: string };
  PlayerForm: { playerId?: string } | undefined;
  TeamForm: undefined;
  NewTeam: undefined;
};

export const teamFeature: Feature<TeamParams> = {
  screens: {
    Player: { path: "player/:playerId", load: () => require("./PlayerScreen").PlayerScreen },
    PlayerForm: { path: "player-form", load: () => require("./PlayerFormScreen").PlayerFormScreen },
    TeamForm: { path: "team", load: () => require("./TeamFormScreen").TeamFormScreen },
    NewTeam: { path: "new-team", load: () => require("./TeamFormScreen").TeamFormScreen },
  },
};

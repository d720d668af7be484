import type { Book } from "../book";
import { afterTheWhistle } from "./afterTheWhistle";
import { beforeKickOff } from "./beforeKickOff";
import { halfTime } from "./halfTime";
import { lineUp } from "./lineUp";
import { matchPlan } from "./matchPlan";
import { setPiecesAndEmergencies } from "./setPiecesAndEmergencies";
import { touchline } from "./touchline";
import { weekBefore } from "./weekBefore";

export const matchDay: Book = {
  id: "match-day",
  title: "Der Spieltag",
  subtitle: "Vorbereiten, aufstellen, coachen und auswerten",
  chapters: [
    weekBefore,
    matchPlan,
    lineUp,
    beforeKickOff,
    touchline,
    halfTime,
    setPiecesAndEmergencies,
    afterTheWhistle,
  ],
};

import type { LineupCopy } from "../copy/lineup";
import type { MatchCopy, NoticeCopy } from "../copy/match";
import type { BirthdayCopy, CardCopy } from "../copy/player";
import type { ScheduleCopy } from "../copy/schedule";
import type { ResultCopy, ScoreCopy } from "../copy/score";
import type { Sheet } from "../layout/sheet";

type Named<Words> = Record<string, (sheet: Sheet, copy: Words) => void>;

/** A style's compositions by purpose and name. Each name has its label under `graphics.templates`. */
export interface Designs {
  announcement: Named<MatchCopy>;
  cancellation: Named<NoticeCopy>;
  tournament: Named<NoticeCopy>;
  lineup: Named<LineupCopy>;
  score: Named<ScoreCopy>;
  result: Named<ResultCopy>;
  noScore: Named<MatchCopy>;
  birthday: Named<BirthdayCopy>;
  playerCard: Named<CardCopy>;
  schedule: Named<ScheduleCopy>;
}

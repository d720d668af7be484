import { type Day, dayNumber } from "@coach/domain";
import { careTips } from "./care";
import { leadershipTips } from "./leadership";
import { tacticsTips } from "./tactics";
import { techniqueTips } from "./technique";
import type { Tip } from "./tip";
import { trainingTips } from "./training";

export type { Tip };

const TOPICS = [trainingTips, techniqueTips, tacticsTips, careTips, leadershipTips];

/** Topics take turns, so that two days in a row never share one. */
export function tipOfTheDay(day: Day): Tip {
  const count = Math.abs(dayNumber(day));
  const tips = TOPICS[count % TOPICS.length] as Tip[];
  return tips[Math.floor(count / TOPICS.length) % tips.length] as Tip;
}

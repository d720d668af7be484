import type { Prediction } from "@coach/domain/api";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";

export function headToHeadText({ home, headToHead }: Prediction, format: Format): string {
  if (!headToHead) return i18n.t("predictions.facts.none");
  const { fact, record, since } = headToHead;
  const values = "day" in fact ? { ...fact, day: format.day(fact.day, "date"), score: fact.score.join(":") } : fact;
  const sentence = i18n.t(`predictions.facts.${fact.kind}`, values);
  if (record.home + record.draw + record.away < 2) return sentence;
  const tally = { home, year: since.slice(0, 4), won: record.home, drawn: record.draw, lost: record.away };
  return `${sentence}\n${i18n.t("predictions.record", tally)}`;
}

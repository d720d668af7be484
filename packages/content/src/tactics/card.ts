import type { Diagram, RecordData, Translated } from "@coach/domain";

export interface TacticCard {
  id: string;
  kind: RecordData<"tacticPlay">["kind"];
  minPlayersASide: number;
  maxPlayersASide: number;
  title: Translated;
  /** Two paragraphs that a blank line separates: what to do, and what to watch for. */
  description: Translated;
  diagram: Diagram;
}

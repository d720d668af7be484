import { PERSONAL } from "@coach/domain";
import { type Drill, fromRecord } from "@coach/domain/training";
import { useEffect, useMemo, useState } from "react";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";
import { loadBuiltinDrills, loadedBuiltinDrills } from "@/services/training/builtinDrills";

export interface DrillLibrary {
  builtin: Drill[];
  own: Drill[];
  /** What the generator may use. */
  all: Drill[];
  /** Also finds the copies that the team's sessions use. */
  find(id: string): Drill | undefined;
}

/** `library` is missing until the built-in drills have loaded, and `retry` is there once that has failed. */
export function useDrillLibrary(): { library?: DrillLibrary; retry?(): void } {
  const { language } = useFormat();
  const personal = useRecords(PERSONAL).drill;
  const shared = useRecords().drill;
  const [, setLoaded] = useState<Drill[]>();
  const [failed, setFailed] = useState(false);
  const builtin = loadedBuiltinDrills(language);

  useEffect(() => {
    if (builtin || failed) return;
    // A timer set in a frame callback runs after that frame is painted.
    const frame = requestAnimationFrame(() => {
      setTimeout(() => loadBuiltinDrills(language).then(setLoaded, () => setFailed(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, [builtin, failed, language]);

  const library = useMemo((): DrillLibrary | undefined => {
    if (!builtin) return undefined;
    const own = Object.values(personal)
      .map(fromRecord)
      .sort((a, b) => a.title.localeCompare(b.title));
    const all = [...own, ...builtin];
    const byId = new Map([...Object.values(shared).map(fromRecord), ...all].map((drill) => [drill.id, drill]));
    return { builtin, own, all, find: (id) => byId.get(id) };
  }, [builtin, personal, shared]);

  return { library, retry: failed ? () => setFailed(false) : undefined };
}

import type { Edit, TeamRecords } from "@coach/domain";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectRecords } from "@/store/selectors";

let lastChange: Promise<unknown> = Promise.resolve();

/** Taps come faster than writes, so each change is worked out only once the one before it is stored. */
export function changeMatch(
  teamId: string,
  editsFor: (records: TeamRecords) => Edit[],
  options?: Parameters<typeof save>[1],
): Promise<boolean> {
  const change = (): Promise<boolean> => save(editsFor(selectRecords(store.getState(), teamId)), options);
  const saved = lastChange.then(change, change);
  lastChange = saved;
  return saved;
}

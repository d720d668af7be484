import { upholdCancellations } from "@coach/domain/calendar";
import { useEffect } from "react";
import { useAppSelector } from "@/store/hooks";
import { save } from "@/store/save";
import { selectCanEdit, selectRecords, selectTeams } from "@/store/selectors";

/** Keeps an event cancelled, in every team that the coach may edit, when sync brings an edit that had not seen that. */
export function useUpheldCancellations(): void {
  const edits = useAppSelector(
    (state) =>
      selectTeams(state).flatMap(({ id }) =>
        selectCanEdit(state, id) ? upholdCancellations(selectRecords(state, id)) : [],
      ),
    (a, b) => JSON.stringify(a) === JSON.stringify(b),
  );
  useEffect(() => {
    if (edits.length > 0) void save(edits);
  }, [edits]);
}

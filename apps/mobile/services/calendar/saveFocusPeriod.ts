import { changedFields, type RecordData, setRecord } from "@coach/domain";
import { type FocusConflict, type FocusPeriod, focusConflicts, giveWay } from "@coach/domain/calendar";
import { i18n } from "@/lib/i18n";
import { confirm } from "@/services/dialog";
import { newId } from "@/services/ids";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectRecords } from "@/store/selectors";
import { selectFormat } from "@/store/slices/settings";
import { spanText } from "./eventTexts";

const EFFECTS = ["replace", "trim", "split"] as const;

function askToGiveWay(conflicts: FocusConflict[]): Promise<boolean> {
  const format = selectFormat(store.getState());
  const effects = conflicts.map(({ remains }) => EFFECTS[remains.length] ?? "split");
  const lines = conflicts.map(({ period, remains }, index) => {
    const [first, second] = remains.map((rest) => spanText(rest, format));
    const values = { name: i18n.t(`common.focus.${period.focus}`), span: spanText(period, format), first, second };
    return i18n.t(`calendar.focus.conflict.${effects[index] ?? "trim"}`, values);
  });
  const gravest = (["replace", "split"] as const).find((effect) => effects.includes(effect)) ?? "trim";
  return confirm({
    title: i18n.t("calendar.focus.conflict.title"),
    message: lines.join("\n"),
    confirmLabel: i18n.t(`calendar.focus.conflict.confirm.${gravest}`),
  });
}

/** Saves a new or changed period. Where others are in its way, it first offers to trim or split them. */
export async function saveFocusPeriod(
  teamId: string,
  fields: RecordData<"focusPeriod">,
  before?: FocusPeriod,
): Promise<boolean> {
  const conflictsNow = (): FocusConflict[] =>
    focusConflicts(selectRecords(store.getState(), teamId), fields, before?.id);
  if (conflictsNow().length > 0 && !(await askToGiveWay(conflictsNow()))) return false;
  const own = setRecord(teamId, "focusPeriod", before?.id ?? newId(), before ? changedFields(before, fields) : fields);
  return save([...giveWay(conflictsNow(), newId), own], { undoable: i18n.t("calendar.form.saved") });
}

import { addYears, changedFields, isTimeZone, setRecord, type Team, teamSchema } from "@coach/domain";
import { currentSeason, usualSeason } from "@coach/domain/seasons";
import { useState } from "react";
import { z } from "zod";
import { kitColors } from "@/constants/theme";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { optionalText, requiredDay, requiredText } from "@/lib/formFields";
import { newId } from "@/services/ids";
import { deviceTimeZone } from "@/services/timeZone";
import { store } from "@/store";
import { save } from "@/store/save";
import { selectRecords, selectToday } from "@/store/selectors";
import { switchTeam } from "@/store/teams";

const schema = teamSchema
  .pick({ crestUri: true, primaryColor: true, secondaryColor: true, ageGroup: true, playersASide: true })
  .extend({
    name: requiredText(80),
    slogan: optionalText(120),
    timeZone: z.string().trim().refine(isTimeZone, "squad.team.errors.timeZone"),
    seasonStart: requiredDay,
    seasonEnd: requiredDay,
  })
  .refine(({ seasonStart, seasonEnd }) => seasonEnd > seasonStart, {
    path: ["seasonEnd"],
    error: "common.errors.endBeforeStart",
  })
  .refine(({ seasonStart, seasonEnd }) => seasonEnd < addYears(seasonStart, 1), {
    path: ["seasonEnd"],
    error: "squad.team.errors.seasonLength",
  });

type TeamValues = z.infer<typeof schema>;
export type TeamForm = AppForm<TeamValues, TeamValues> & { saveThen(next?: () => void): () => Promise<void> };

function startingValues(team: Team | undefined): TeamValues {
  const { start, end } = team
    ? currentSeason(selectRecords(store.getState(), team.id))
    : usualSeason(selectToday(store.getState()));
  return {
    name: team?.name ?? "",
    slogan: team?.slogan ?? "",
    crestUri: team?.crestUri,
    primaryColor: team?.primaryColor ?? kitColors.navy,
    secondaryColor: team?.secondaryColor ?? kitColors.yellow,
    // A youth team is the safe guess, since the rules that protect children then apply.
    ageGroup: team?.ageGroup ?? "U15",
    playersASide: team?.playersASide ?? 11,
    timeZone: team?.timeZone ?? deviceTimeZone(),
    seasonStart: start,
    seasonEnd: end,
  };
}

/** Edits a team, or creates one and switches to it. */
export function useTeamForm(team?: Team): TeamForm {
  const [before] = useState(() => startingValues(team));
  const [teamId] = useState(() => team?.id ?? newId());
  const form = useAppForm(schema, before);
  return {
    ...form,
    saveThen: (next) =>
      form.submit(async (values) => {
        const changed = team ? changedFields(before, values) : values;
        // The stored dates may be a closed season's, so the two only change together.
        const season = (changed.seasonStart || changed.seasonEnd) && {
          seasonStart: values.seasonStart,
          seasonEnd: values.seasonEnd,
        };
        if (!(await save([setRecord(teamId, "team", teamId, { ...changed, ...season })]))) return;
        switchTeam(teamId);
        next?.();
      }),
  };
}

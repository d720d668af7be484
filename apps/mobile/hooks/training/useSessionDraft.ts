import type { CalendarEvent } from "@coach/domain/calendar";
import { generateSession, type SessionRequest, type TimedDrill, usualRequest } from "@coach/domain/training";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { showToast } from "@/services/toast";
import type { DrillLibrary } from "./useDrillLibrary";

interface Draft {
  request: SessionRequest;
  parts: TimedDrill[];
  unsaved: boolean;
}

export interface SessionDraft {
  /** What the settings show. It reaches the draft with the next `generate`. */
  settings: SessionRequest;
  draft?: Draft;
  ask(changes: Partial<SessionRequest>): void;
  generate(request: SessionRequest): void;
  arrange(parts: TimedDrill[]): void;
}

/** Starts from the event's saved session, or with `instant` from a new one. */
export function useSessionDraft(
  library: DrillLibrary,
  event: CalendarEvent | undefined,
  instant: boolean,
): SessionDraft {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const saved = event && records.session[event.id];

  const [settings, setSettings] = useState((): SessionRequest => {
    const usual = usualRequest(records, team, event ?? { day: today });
    // With no day yet, it is the choice of a training that warns of a match.
    return event || instant ? usual : { ...usual, nearMatch: false };
  });
  const [draft, setDraft] = useState((): Draft | undefined => {
    const stored = saved?.drills.flatMap(({ drillId, minutes }) => {
      const drill = library.find(drillId);
      return drill ? [{ drill, minutes }] : [];
    });
    const parts = stored ?? (instant ? generateSession(library.all, settings, Math.random) : undefined);
    return parts && { request: settings, parts, unsaved: false };
  });

  return {
    settings,
    draft,
    ask: (changes) => setSettings({ ...settings, ...changes }),
    generate: (request) => {
      // A new mix also avoids the drills on screen.
      const recentDrillIds = [...(request.recentDrillIds ?? []), ...(draft?.parts ?? []).map(({ drill }) => drill.id)];
      const parts = generateSession(library.all, { ...request, recentDrillIds }, Math.random);
      if (parts) setDraft({ request, parts, unsaved: true });
      else showToast(t("sessions.generator.impossible"), { tone: "danger" });
    },
    arrange: (parts) => setDraft(draft && { ...draft, parts, unsaved: true }),
  };
}

import type { CalendarEvent } from "@coach/domain/calendar";
import {
  generateSession,
  type SessionRequest,
  type TimedDrill,
  totalMinutes,
  usualRequest,
} from "@coach/domain/training";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/useClock";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { showToast } from "@/services/toast";
import type { DrillLibrary } from "./useDrillLibrary";

export interface SessionDraft {
  request: SessionRequest;
  /** Missing while the coach is still choosing what to ask for. */
  parts?: TimedDrill[];
  unsaved: boolean;
  ask(changes: Partial<SessionRequest>): void;
  generate(): void;
  arrange(parts: TimedDrill[]): void;
  backToSettings(): void;
}

interface DraftState {
  request: SessionRequest;
  parts?: TimedDrill[];
  unsaved: boolean;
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
  const [state, setState] = useState((): DraftState => {
    const request = usualRequest(records, team, event ?? { day: today });
    const saved = event && records.session[event.id];
    if (!saved)
      return {
        request,
        parts: instant ? generateSession(library.all, request, Math.random) : undefined,
        unsaved: false,
      };
    const parts = saved.drills.flatMap(({ drillId, minutes }) => {
      const drill = library.find(drillId);
      return drill ? [{ drill, minutes }] : [];
    });
    return { request: { ...request, durationMin: totalMinutes(saved.drills) }, parts, unsaved: false };
  });

  return {
    ...state,
    ask: (changes) => setState({ ...state, request: { ...state.request, ...changes } }),
    generate: () => {
      // A new mix also avoids the drills on screen.
      const recentDrillIds = [
        ...(state.request.recentDrillIds ?? []),
        ...(state.parts ?? []).map(({ drill }) => drill.id),
      ];
      const parts = generateSession(library.all, { ...state.request, recentDrillIds }, Math.random);
      if (parts) setState({ ...state, parts, unsaved: true });
      else showToast(t("sessions.generator.impossible"), { tone: "danger" });
    },
    arrange: (parts) => setState({ ...state, parts, unsaved: true }),
    backToSettings: () => setState({ ...state, parts: undefined, unsaved: false }),
  };
}

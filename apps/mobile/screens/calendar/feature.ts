import type { EventType } from "@coach/domain";
import type { SeriesScope } from "@coach/domain/calendar";
import { CalendarBackground } from "@/components/calendar/CalendarBackground";
import type { Feature } from "@/navigation/feature";

export type CalendarTabParams = { day?: string; view?: string } | undefined;

export type CalendarParams = {
  /** Leads on to `Session` or `MatchPlan` where that fits, so that any event has one address. */
  EventDetail: { eventId: string; teamId?: string };
  EventForm: { eventId?: string; scope?: SeriesScope; day?: string; type?: EventType } | undefined;
  EventSearch: undefined;
  FocusPeriod: { periodId: string };
  FocusForm: { periodId?: string; start?: string; end?: string } | undefined;
  BreakForm: { breakId?: string; start?: string } | undefined;
  PlanSeason: { day?: string } | undefined;
};

export const calendarFeature: Feature<CalendarParams> = {
  screens: {
    EventDetail: { path: "event/:eventId", load: () => require("./EventDetailScreen").EventDetailScreen },
    EventForm: { path: "event-form", load: () => require("./EventFormScreen").EventFormScreen },
    EventSearch: { path: "event-search", load: () => require("./EventSearchScreen").EventSearchScreen },
    FocusPeriod: { path: "focus/:periodId", load: () => require("./FocusPeriodScreen").FocusPeriodScreen },
    FocusForm: { path: "focus-form", load: () => require("./FocusFormScreen").FocusFormScreen },
    BreakForm: { path: "break-form", load: () => require("./BreakFormScreen").BreakFormScreen },
    PlanSeason: { path: "plan-season", load: () => require("./PlanSeasonScreen").PlanSeasonScreen },
  },
  Background: CalendarBackground,
};

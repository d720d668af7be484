import type { Feature } from "@/navigation/feature";

export type CalendarTabParams = { day?: string } | undefined;

export type CalendarParams = {
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; day?: string; type?: "training" | "match" | "tournament" | "other" } | undefined;
};

export const calendarFeature: Feature<CalendarParams> = { screens: {} };

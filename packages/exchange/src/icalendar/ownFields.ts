/** What a title cannot say for certain. Other programs ignore these, and our importer reads them back. */
export const OWN_FIELDS = {
  type: "x-coach-type",
  title: "x-coach-title",
  opponent: "x-coach-opponent",
  homeAway: "x-coach-side",
  competition: "x-coach-competition",
  meetTime: "x-coach-meet",
} as const;

export function eventUid(teamId: string, eventId: string): string {
  return `${eventId}.${teamId}@soccer-coaching-planner`;
}

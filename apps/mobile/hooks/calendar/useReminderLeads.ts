import { usePreference } from "@/hooks/usePreference";

/** Minutes before trainings, and before everything else. 0 is no reminder. */
export interface ReminderLeads {
  training: number;
  match: number;
}

const NO_REMINDERS: ReminderLeads = { training: 0, match: 0 };

export function useReminderLeads(): [ReminderLeads, (leads: ReminderLeads) => void] {
  return usePreference("calendar.reminderLeads", NO_REMINDERS);
}

export { type CalendarLabels, type CalendarToWrite, type EventToWrite, writeCalendar } from "./writeCalendar";

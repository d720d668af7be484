export { activeFocusPeriod, focusWeek } from "./activeFocus";
export { eventById, eventsBetween, pinEvent } from "./events";
export { MAX_SERIES_EVENTS, occurrenceId, seriesParts } from "./occurrences";
export type * from "./types";
export { weekStartOf } from "./weeks";

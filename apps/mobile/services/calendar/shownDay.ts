import type { Day } from "@coach/domain";
import { createSignal } from "@/lib/signal";

/** A form tells the calendar behind it which day to turn to, so that what was saved is in view. */
export const dayToShow = createSignal<Day>();

import type { Book } from "./book";
import { coachingChildren } from "./coachingChildren";
import { fourPillars } from "./fourPillars";
import { matchDay } from "./matchDay";

export type { Book };

export const BOOKS: Book[] = [fourPillars, coachingChildren, matchDay];

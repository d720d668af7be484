import type { BuiltinDrill } from "@coach/domain";
import { drillsOf } from "./exercise";
import { EXERCISES } from "./exercises";

let library: BuiltinDrill[] | undefined;

/** Every exercise, each followed by its progressions. Built on the first call; callers share it and must not change it. */
export function builtinDrills(): BuiltinDrill[] {
  library ??= EXERCISES.flatMap(drillsOf);
  return library;
}

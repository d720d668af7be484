import type { BuiltinDrill } from "@coach/domain";
import type { DailyDrill } from "../dailyDrills";
import { drillsOf } from "./exercise";
import { EXERCISES } from "./exercises";

let library: BuiltinDrill[] | undefined;

/** Every exercise, each followed by its progressions. Built on the first call; callers share it and must not change it. */
export function builtinDrills(): BuiltinDrill[] {
  library ??= EXERCISES.flatMap(drillsOf);
  return library;
}

/** The source of `dailyDrills`. An interval block is no drill to offer on just any day. */
export function digestOfExercises(): DailyDrill[] {
  return EXERCISES.filter(({ role }) => role !== "interval").map(
    ({ id, focus, ages, players, minutes, title, diagram }) => ({
      id,
      focus,
      minAge: ages[0],
      maxAge: ages[1],
      minPlayers: players[0],
      maxPlayers: players[1],
      durationMin: minutes[1],
      title: { en: title[0], de: title[1] },
      sketch: diagram,
    }),
  );
}

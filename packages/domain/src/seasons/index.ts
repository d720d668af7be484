export * from "./currentSeason";

export * from "./generator";
export { type IntervalSets, intervalSets } from "./intervals";
export * from "./library";
export { type TimedDrill, totalMinutes } from "./minutes";
export * from "./plays";
export * from "./quickDiagram";
export * from "./scouting";
export * from "./sessions";
export { DRILL_SHAPES, type DrillShape, shapeDiagram } from "./shapes";

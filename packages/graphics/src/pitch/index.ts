export { diagramToSvg } from "./diagramToSvg";
export { changeFor, itemAt, MOST_ITEMS, needsTwoPoints, PITCH_TOOLS, type PitchTool, pointOnPitch } from "./editing";
export { type Point, pitchAspect } from "./geometry";
export { type PrintedDrill, type PrintedPlan, planToHtml } from "./printedPlan";

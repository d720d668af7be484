export { diagramToSvg } from "./diagramToSvg";
export { changeFor, itemAt, MOST_ITEMS, needsTwoPoints, PITCH_TOOLS, type PitchTool, pointOnPitch } from "./editing";
export { type Point, pitchAspect } from "./geometry";
export { PALETTE as PITCH_COLORS } from "./palette";
export { type PrintedDrill, type PrintedPlan, planToHtml } from "./printedPlan";
export { toolIconSvg } from "./toolIcon";

export { type DiagramOptions, diagramToSvg } from "./diagramToSvg";
export { pitchAspect } from "./geometry";

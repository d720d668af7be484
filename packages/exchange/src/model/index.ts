// What readers give and plans take. It loads no parser, so the app may import it at start-up.
export * from "./ImportError";
export type * from "./items";
export type * from "./plans";
export * from "./tables";

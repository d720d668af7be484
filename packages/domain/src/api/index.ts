export * from "./assistant";
export * from "./auth";
export * from "./errors";
export * from "./limits";
export * from "./media";
export * from "./records";
export * from "./syncId";
export * from "./teams";

export * from "./children";
export * from "./clubs";
export * from "./fixtures";
export * from "./goals";
export * from "./lineup";
export * from "./live";
export * from "./moment";

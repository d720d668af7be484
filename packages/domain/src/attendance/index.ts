export * from "./marks";
export * from "./rates";

import { tsImport } from "tsx/esm/api";
import { buildWebApp } from "./run.mjs";

console.log("Preparing the web app. The first time takes a minute or two.");
buildWebApp();
await tsImport("../apps/api/src/server.ts", import.meta.url);

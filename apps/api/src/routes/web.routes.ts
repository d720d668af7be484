import { existsSync } from "node:fs";
import type { ServerResponse } from "node:http";
import { basename, extname, join } from "node:path";
import compression from "compression";
import express, { Router } from "express";
import { ApiError } from "../lib/errors";

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** A file named after its content never changes. All others are checked each time, the service worker above all. */
function setCacheHeader(res: ServerResponse, path: string): void {
  res.setHeader(
    "Cache-Control",
    CONTENT_HASH.test(basename(path)) ? "public, max-age=31536000, immutable" : "no-cache",
  );
}

export function webRoutes(webDir: string): Router {
  return Router()
    .get("/", (_req, res) => res.redirect("/app/"))
    .use("/app", compression(), express.static(webDir, { cacheControl: false, setHeaders: setCacheHeader }))
    .get("/app{/*screen}", (req, res) => {
      // A missing script must fail. Answered with the page, a service worker would keep that in its place.
      if (extname(req.path) && !req.headers.accept?.includes("text/html")) throw new ApiError("not_found", "Not found");
      if (!existsSync(join(webDir, "index.html"))) {
        throw new ApiError("not_found", "The web app has not been built. `npm start` builds it.");
      }
      setCacheHeader(res, "index.html");
      res.sendFile("index.html", { root: webDir, cacheControl: false });
    });
}

import { constants } from "node:zlib";
import compression from "compression";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import type { Context } from "./context";
import { answerError, answerNotFound } from "./middlewares/errors";
import { logRequests } from "./middlewares/logRequests";
import { securityHeaders } from "./middlewares/securityHeaders";
import { apiRoutes } from "./routes";
import { webRoutes } from "./routes/web.routes";

/** Records repeat themselves so much that the default levels take three times as long for a twentieth fewer bytes. */
const QUICK_COMPRESSION = { level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } };

/** Builds the app without listening. `beforeApi` sees every request but those for the web app. */
export function createApp(context: Context, beforeApi?: RequestHandler): Express {
  const app = express();
  app.request.context = context;
  app.set("trust proxy", context.env.TRUST_PROXY ?? false);
  app.set("etag", false);

  app.use(logRequests(context.log), securityHeaders);
  // Any origin may call: there are no cookies, so a page can use only a token that it was given.
  app.use(cors({ maxAge: 7200, exposedHeaders: ["Retry-After"] }));
  app.use(webRoutes(context.env.WEB_DIR));
  app.use(compression(QUICK_COMPRESSION));
  if (beforeApi) app.use(beforeApi);
  app.use(apiRoutes(context));
  app.use(answerNotFound, answerError);
  return app;
}

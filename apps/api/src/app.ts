import compression from "compression";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import type { Context } from "./context";
import { answerError, answerNotFound } from "./middlewares/errors";
import { logRequests } from "./middlewares/logRequests";
import { securityHeaders } from "./middlewares/securityHeaders";
import { apiRoutes } from "./routes";
import { webRoutes } from "./routes/web.routes";

/** Builds the app without listening. `beforeApi` sees every request but those for the web app. */
export function createApp(context: Context, beforeApi?: RequestHandler): Express {
  const app = express();
  app.request.context = context;
  app.set("trust proxy", context.env.TRUST_PROXY ?? false);
  app.set("etag", false);

  app.use(logRequests(context.log), securityHeaders);
  // Any origin may call: there are no cookies, so a page can use only a token that it was given.
  app.use(cors({ maxAge: 7200, exposedHeaders: ["Retry-After"] }));
  app.use(compression());
  app.use(webRoutes(context.env.WEB_DIR));
  if (beforeApi) app.use(beforeApi);
  app.use(apiRoutes(context));
  app.use(answerNotFound, answerError);
  return app;
}

import { isIP } from "node:net";
import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "../lib/errors";
import { DEFAULT_WEB_DIR } from "./paths";

const pathSchema = z.string().transform((path) => resolve(path));

function isProxyList(list: string): boolean {
  return list.split(",").every((each) => each.trim() === "loopback" || isIP(each.trim().replace(/\/\d+$/, "")));
}

const envSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: pathSchema.prefault(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  WEB_DIR: pathSchema.default(DEFAULT_WEB_DIR),
  TOKEN_SECRET: z.string().min(32).optional(),
  ACCESS_TOKEN_SECONDS: z.coerce.number().int().min(1).max(3600).default(900),
  /** How many proxies stand before the server, or their addresses. Unset, forwarding headers are ignored. */
  TRUST_PROXY: z
    .string()
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .refine((value) => typeof value === "number" || isProxyList(value), "must be a count, loopback, or addresses")
    .optional(),
  RATE_LIMITS: z.enum(["on", "off"]).default("on"),
  MEDIA_QUOTA_MB: z.coerce.number().positive().default(200),
  TEAM_QUOTA_MB: z.coerce.number().positive().default(100),
  /** The operator's own articles. Unset, they lie in `news` under `DATA_DIR`. */
  NEWS_DIR: pathSchema.optional(),
  FIXTURES_CREDIT: z.string().max(200).default("openfootball/football.json (CC0)"),
  /** A language model behind llama.cpp's chat API. Unset, the server calls nothing. */
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: "must start with http:// or https://" }).optional(),
  AI_API_KEY: z.string().optional(),
  AI_MODEL: z.string().optional(),
  /** Under the app's 20 seconds, so that the built-in advice can still take a slow model's place. */
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(18).default(15),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Env = z.infer<typeof envSchema>;

export function readEnv(source: NodeJS.ProcessEnv): Env {
  const given = Object.fromEntries(Object.entries(source).filter(([, value]) => value !== ""));
  const parsed = envSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new OperatorError(parsed.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"));
}

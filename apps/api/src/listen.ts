import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { createApp } from "./app";
import type { Context } from "./context";
import { messageOf, OperatorError } from "./lib/errors";
import { scheduleUpkeep } from "./services/upkeep.service";

/** Longer than proxies and phones keep an idle connection, so that it is they who close it. */
const KEEP_ALIVE_MS = 125_000;
const DRAIN_MS = 10_000;
/** After a restart, every device comes back at once. */
const CONNECTION_BACKLOG = 4096;

export interface RunningServer {
  url: string;
  /** Answers the requests in hand, then closes the context. */
  stop(): Promise<void>;
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === "0.0.0.0" || address === "::") return `http://127.0.0.1:${port}`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
}

export async function listen(context: Context, beforeApi?: RequestHandler): Promise<RunningServer> {
  const { env, signals, peers } = context;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context, beforeApi));
  await peers?.listen({ onNews: (teamId) => signals.wake(teamId), onGap: () => signals.wakeAll() });
  try {
    await once(server.listen({ port: env.PORT, host: env.HOST, backlog: CONNECTION_BACKLOG }), "listening");
  } catch (error) {
    await context.close();
    throw new OperatorError(`Cannot listen (${messageOf(error)}). Choose another PORT or HOST.`);
  }
  const stopUpkeep = scheduleUpkeep(context);

  async function stop(): Promise<void> {
    const closed = new Promise((resolve) => server.close(resolve));
    server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
    signals.drain();
    const closeIdle = setInterval(() => server.closeIdleConnections(), 20);
    const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await Promise.all([closed, stopUpkeep()]);
    clearInterval(closeIdle);
    clearTimeout(giveUp);
    await context.close();
  }

  return { url: urlOf(server.address() as AddressInfo), stop };
}

/** Prints the address, the only line on stdout, and serves until SIGTERM or Ctrl-C. */
export async function serveUntilSignal({ url, stop }: RunningServer): Promise<void> {
  const signalled = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  console.log(`Listening on ${url}`);
  await signalled;
  await stop();
}

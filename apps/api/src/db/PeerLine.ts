import pg from "pg";
import type { Logger } from "pino";
import type { NewsListener } from "./database";

const CHANNEL = "team_news";
const RECONNECT_MS = 500;

/**
 * Carries news of teams between servers, by LISTEN and NOTIFY on a connection of its own. News is sent after the
 * commit, since a NOTIFY inside a transaction makes all commits queue. Lost news delays a poll and loses no record.
 */
export class PeerLine {
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private closed = false;
  private sending = false;
  private readonly unsent = new Set<string>();

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: Logger,
  ) {}

  async listen(listener: NewsListener): Promise<void> {
    const client = new pg.Client({ ...this.config, application_name: CHANNEL });
    client.on("error", (error) => this.log.warn({ error }, "line to other servers lost"));
    client.once("end", () => {
      if (this.client === client) this.client = undefined;
      if (!this.closed) this.retry = setTimeout(() => this.listen(listener), RECONNECT_MS);
    });
    try {
      await client.connect();
      const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid");
      client.on("notification", ({ processId, payload }) => {
        if (payload && processId !== rows[0]?.pid) listener.onNews(payload);
      });
      await client.query(`listen ${CHANNEL}`);
    } catch {
      return client.end();
    }
    if (this.closed) return client.end();
    this.client = client;
    listener.onGap();
    await this.send();
  }

  tell(teamId: string): void {
    this.unsent.add(teamId);
    void this.send();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  /** One statement at a time, with all the news that gathered meanwhile. */
  private async send(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    while (this.client && this.unsent.size > 0) {
      const teamIds = [...this.unsent];
      this.unsent.clear();
      await this.client
        .query("select pg_notify($1, team_id) from unnest($2::text[]) as team_id", [CHANNEL, teamIds])
        .catch((error: unknown) => this.log.warn({ error }, "news not sent to other servers"));
    }
    this.sending = false;
  }
}

import { type Entity, readEntity, type TeamRecords } from "@coach/domain";
import { openFile, openText } from "@coach/exchange/import";
import { ImportError, type ImportProblem, MAX_FILE_BYTES, type Source } from "@coach/exchange/model";
import { useState } from "react";
import { useTeam } from "@/hooks/useTeam";
import { pickFile } from "@/services/files";
import { localStore } from "@/services/localStore";

const SLOW_FROM_BYTES = 300_000;

interface Deleted {
  deletedIds: Set<string>;
  deletedEvents: TeamRecords["event"];
}

export interface OpenedSource {
  /** Pasted rows have none. */
  fileName?: string;
  source: Source;
  deleted: Deleted;
}

export interface ImportSource {
  opened?: OpenedSource;
  problem?: ImportProblem | "unreadable";
  busy: boolean;
  /** The file being read is large enough to hold a phone up. */
  slow?: boolean;
  pick(): Promise<void>;
  paste(text: string): Promise<void>;
  close(): void;
}

async function loadDeleted(teamId: string): Promise<Deleted> {
  const rows = await localStore().load({ teamId, types: ["event", "series", "break", "player"], deleted: true });
  const events = rows.flatMap((row) => (row.type === "event" && readEntity({ ...row, deletedAt: undefined })) || []);
  return {
    deletedIds: new Set(rows.map(({ id }) => id)),
    deletedEvents: Object.fromEntries(events.map((event) => [event.id, event as Entity<"event">])),
  };
}

/** The first step of an import: getting a file or pasted rows open. */
export function useImportSource(): ImportSource {
  const team = useTeam();
  const [state, setState] = useState<Pick<ImportSource, "opened" | "problem" | "busy" | "slow">>({ busy: false });

  async function open(read: () => Promise<Omit<OpenedSource, "deleted"> | undefined>): Promise<void> {
    try {
      const opened = await read();
      if (!opened) return;
      setState({ busy: false, opened: { ...opened, deleted: await loadDeleted(team.id) } });
    } catch (error) {
      setState({ busy: false, problem: error instanceof ImportError ? error.code : "unreadable" });
    }
  }

  return {
    ...state,
    pick: () =>
      open(async () => {
        const file = await pickFile();
        if (!file) return undefined;
        if (file.size > MAX_FILE_BYTES) throw new ImportError("tooLarge");
        setState({ busy: true, slow: file.size > SLOW_FROM_BYTES });
        const bytes = await file.read();
        // Opening blocks the screen, so the word that it is busy gets painted first.
        await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
        return { fileName: file.name, source: await openFile(bytes) };
      }),
    paste: (text) => open(async () => ({ source: openText(text) })),
    close: () => setState({ busy: false }),
  };
}

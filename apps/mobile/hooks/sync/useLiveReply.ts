import { Lifetime, startTask, type Task } from "@coach/sync";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";
import type { z } from "zod";
import { callApi } from "@/services/sync/apiClient";
import { timers } from "@/services/sync/timers";

const RELOAD_MS = 5000;

export interface LiveReply<Reply> {
  reply: Reply | undefined;
  reload(): void;
}

/** What the server answers at a path, kept fresh while the screen shows. No path asks nothing. */
export function useLiveReply<Reply>(path: string | undefined, schema: z.ZodType<Reply>): LiveReply<Reply> {
  const [loaded, setLoaded] = useState<{ path: string; reply: Reply }>();
  const task = useRef<Task>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (!path) return;
      const lifetime = new Lifetime();
      task.current = startTask(lifetime, timers, async () => {
        if (AppState.currentState !== "background") setLoaded({ path, reply: await callApi({ path }, schema) });
        return RELOAD_MS;
      });
      return () => lifetime.end();
    }, [path, schema]),
  );
  return { reply: loaded?.path === path ? loaded?.reply : undefined, reload: () => task.current?.wake() };
}

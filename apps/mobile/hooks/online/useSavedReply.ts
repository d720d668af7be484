import { useEffect, useSyncExternalStore } from "react";
import { useOnline } from "@/hooks/useOnline";
import type { ReplyState, SavedReply } from "@/services/online/savedReply";
import type { ApiRequest } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";
import { selectServer } from "@/store/slices/sync";

export interface Loaded<Reply> extends ReplyState<Reply> {
  retry(): void;
}

/** Loads again when `request` changes, so memoise it, and when the device is back online. */
export function useSavedReply<Reply>(saved: SavedReply<Reply>, request: ApiRequest, maxAgeMs = 0): Loaded<Reply> {
  const server = useAppSelector(selectServer);
  const online = useOnline();
  useEffect(() => void saved.load(server, request, maxAgeMs), [saved, server, request, maxAgeMs, online]);
  return { ...useSyncExternalStore(saved.listen, saved.state), retry: () => void saved.load(server, request, 0) };
}

import { type JoinResponse, normalizeSyncId, SYNC_ID_LENGTH } from "@coach/domain/api";
import { codeOf } from "@coach/sync";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { hostOf, parseServerAddress, readInvite, spaced } from "@/lib/sync/addresses";
import type { SyncParams } from "@/screens/sync/feature";
import { confirm } from "@/services/dialog";
import { changeServer } from "@/services/sync/account";
import { messageOf } from "@/services/sync/apiClient";
import { showStatusNow, syncEngine } from "@/services/sync/engine";
import { requireAccount } from "@/services/sync/requireAccount";
import { PAGE_SERVER } from "@/services/sync/session";
import { useAppSelector } from "@/store/hooks";
import { selectServer, selectUser } from "@/store/slices/sync";

interface Join {
  typed: string;
  type(text: string): void;
  /** The server that an invite names, if it is not the one in use. */
  otherServer?: string;
  error?: string;
  busy: boolean;
  join(): Promise<void>;
  joined?: JoinResponse;
}

export function useJoin({ syncId: linkedId, server: linkedServer, role }: NonNullable<SyncParams["Join"]>): Join {
  const { t } = useTranslation();
  const server = useAppSelector(selectServer);
  const user = useAppSelector(selectUser);
  const [typed, setTyped] = useState("");
  const [inviteServer, setInviteServer] = useState<string>();
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [joined, setJoined] = useState<JoinResponse>();
  const otherServer = inviteServer === server ? undefined : inviteServer;

  // A second link can arrive while the screen is open.
  useEffect(() => {
    if (typeof linkedId !== "string") return;
    setTyped(spaced(normalizeSyncId(linkedId)));
    setInviteServer(typeof linkedServer === "string" ? parseServerAddress(linkedServer) : PAGE_SERVER);
  }, [linkedId, linkedServer]);

  /** A link must not move the app, and the next password, to another server unasked. */
  async function agreeToServer(): Promise<boolean> {
    if (!otherServer) return true;
    const signsOut = user && server && t("sync.join.switchSignsOut", { server: hostOf(server) });
    const agreed = await confirm({
      title: t("sync.join.switchTitle", { server: hostOf(otherServer) }),
      message: [t("sync.join.switchQuestion"), signsOut].filter(Boolean).join("\n\n"),
      confirmLabel: t("sync.join.switch"),
    });
    if (agreed) await changeServer(otherServer);
    return agreed;
  }

  async function join(): Promise<void> {
    const syncId = normalizeSyncId(typed);
    if (syncId.length !== SYNC_ID_LENGTH) return setError(t("sync.join.length"));
    setError(undefined);
    setBusy(true);
    try {
      if (!(await agreeToServer()) || !(await requireAccount())) return;
      const reply = await syncEngine().join({ syncId, role: role === "viewer" ? role : undefined });
      await showStatusNow();
      setJoined(reply);
    } catch (failure) {
      setError(codeOf(failure) === "not_found" ? t("sync.join.notFound") : messageOf(failure));
    } finally {
      setBusy(false);
    }
  }

  function type(text: string): void {
    const invite = readInvite(text);
    if (invite) setInviteServer(invite.server);
    setTyped(invite ? spaced(invite.syncId) : text);
    setError(undefined);
  }

  return { typed, type, otherServer, error, busy, join, joined };
}

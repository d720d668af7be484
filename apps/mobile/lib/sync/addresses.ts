import { normalizeSyncId } from "@coach/domain/api";

/** The origin of a typed or linked server address. Without a scheme it is https. */
export function parseServerAddress(text: string): string | undefined {
  const typed = text.trim();
  try {
    const url = new URL(typed.includes("://") ? typed : `https://${typed}`);
    // `https://club.example@other.example` would name one server and reach another.
    const plain = /^https?:$/.test(url.protocol) && !url.username && !url.password && !/[\s%]/.test(url.host);
    return plain ? url.origin : undefined;
  } catch {
    return undefined;
  }
}

export function hostOf(server: string): string {
  return new URL(server).host;
}

/** Who else can reach a server: `device` is nobody, and `network` is whoever is on the same Wi-Fi. */
export function reachOf(server: string): "device" | "network" | "anywhere" {
  const { hostname } = new URL(server);
  if (/^(localhost|.+\.localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(hostname)) return "device";
  const local = /^((10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.(local|lan)|[\w-]+)$/;
  return local.test(hostname) ? "network" : "anywhere";
}

export function sendsInClear(server: string): boolean {
  return server.startsWith("http:") && reachOf(server) !== "device";
}

export interface Invite {
  server: string;
  syncId: string;
}

/** Opens the web app on that server, which offers to pass the invite on to the phone app. */
export function inviteLink({ server, syncId }: Invite): string {
  return `${server}/app/join?syncId=${syncId}`;
}

export function appInviteLink({ server, syncId }: Invite): string {
  return `coachplanner://app/join?syncId=${encodeURIComponent(syncId)}&server=${encodeURIComponent(server)}`;
}

/** Finds an invite link in pasted text. */
export function readInvite(text: string): Invite | undefined {
  const [, address, syncId] = /(https?:\/\/[^\s/]+)\/app\/join\?syncId=(\w+)/.exec(text) ?? [];
  const server = address && parseServerAddress(address);
  return server && syncId ? { server, syncId: normalizeSyncId(syncId) } : undefined;
}

/** In two halves, as it is read out. */
export function spaced(syncId: string, separator = " "): string {
  return `${syncId.slice(0, 4)}${separator}${syncId.slice(4)}`;
}

import type { TeamStatus } from "@coach/sync";
import type { TFunction } from "i18next";
import type { IconName } from "@/components/ui/Icon";
import type { ToneName } from "@/components/ui/tones";
import type { Upload } from "@/store/slices/sync";

const LOOKS = {
  local: { tone: "neutral", icon: "cloud-outline" },
  saved: { tone: "accent", icon: "cloud-done" },
  waiting: { tone: "neutral", icon: "cloud-upload-outline" },
  downloading: { tone: "neutral", icon: "cloud-download-outline" },
  offline: { tone: "neutral", icon: "cloud-offline-outline" },
  failing: { tone: "warning", icon: "cloud-offline-outline" },
  signedOut: { tone: "warning", icon: "cloud-offline-outline" },
  held: { tone: "warning", icon: "alert-circle" },
  gone: { tone: "warning", icon: "alert-circle" },
  attention: { tone: "warning", icon: "alert-circle" },
} satisfies Record<string, { tone: ToneName; icon: IconName }>;

type SyncKind = keyof typeof LOOKS;

export interface SyncSummary {
  kind: SyncKind;
  tone: ToneName;
  icon: IconName;
  text: string;
}

function kindOf(status: TeamStatus | undefined, uploads: Upload[], waiting: number): SyncKind {
  if (!status) return "local";
  const { problem, replaced, rejected, heldMembers, downloading } = status;
  if (problem === "signedOut" || problem === "held" || problem === "gone") return problem;
  if (replaced.length + rejected.length > 0 || heldMembers || uploads.some(({ refused }) => refused))
    return "attention";
  return problem ?? (downloading ? "downloading" : waiting > 0 ? "waiting" : "saved");
}

/** One team's sync in a line. `uploads` are that team's. */
export function summarize(status: TeamStatus | undefined, uploads: Upload[], t: TFunction): SyncSummary {
  const waiting = status ? status.waiting + uploads.filter(({ refused }) => !refused).length : 0;
  const kind = kindOf(status, uploads, waiting);
  const parts = [
    kind !== "waiting" && t(`sync.status.${kind}`),
    kind !== "downloading" && waiting > 0 && t("sync.status.waiting", { count: waiting }),
  ];
  return { kind, ...LOOKS[kind], text: parts.filter(Boolean).join(" · ") };
}

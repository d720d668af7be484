import { i18n } from "@/lib/i18n";
import { confirm } from "@/services/dialog";
import { sendWhenOnline } from "./outbox";

/** Gives whether the coach went ahead. */
export async function unpublishAfterAsking(key: string): Promise<boolean> {
  const sure = await confirm({
    title: i18n.t("community.unpublish.question"),
    message: i18n.t("community.unpublish.effect"),
    confirmLabel: i18n.t("community.unpublish.action"),
    destructive: true,
  });
  if (sure) await sendWhenOnline({ kind: "unpublish", target: key });
  return sure;
}

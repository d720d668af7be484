import { calendarSubscriptionSchema, type Role } from "@coach/domain/api";
import { useTranslation } from "react-i18next";
import { confirm } from "@/services/dialog";
import { calendarPath, publishCalendar, withdrawCalendar } from "@/services/sync/teamAdmin";
import { useLiveReply } from "./useLiveReply";
import { useServerAction } from "./useServerAction";

export interface ParentsCalendar {
  /** Its path on the server: null while it is off, and nothing while that is not known. */
  path: string | null | undefined;
  busy: boolean;
  turn(on: boolean): Promise<void>;
  /** Asks under this title, and then replaces the address. */
  offerNewAddress(title: string): Promise<void>;
}

export function useParentsCalendar(teamId: string, role: Role): ParentsCalendar {
  const { t } = useTranslation();
  const { busy, run } = useServerAction();
  const { reply, reload } = useLiveReply(
    role === "viewer" ? undefined : calendarPath(teamId),
    calendarSubscriptionSchema,
  );

  async function endAddress(title: string, confirmLabel: string, change: typeof publishCalendar): Promise<void> {
    const texts = {
      title,
      confirmLabel,
      message: t("sync.calendar.renewQuestion"),
      cancelLabel: t("sync.calendar.keep"),
    };
    if (reply?.url && (await confirm(texts))) await run(() => change(teamId)).then(reload);
  }

  return {
    path: reply?.url,
    busy,
    turn: (on) =>
      on
        ? run(() => publishCalendar(teamId)).then(reload)
        : endAddress(t("sync.calendar.title"), t("sync.calendar.stop"), withdrawCalendar),
    offerNewAddress: (title) => endAddress(title, t("sync.calendar.renew"), publishCalendar),
  };
}

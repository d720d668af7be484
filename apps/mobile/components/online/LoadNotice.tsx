import { wallClockAt } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Loaded } from "@/hooks/online/useSavedReply";
import { useFormat } from "@/hooks/useFormat";
import { messageOf } from "@/services/sync/apiClient";
import { deviceTimeZone } from "@/services/timeZone";
import { MissingServer } from "./MissingServer";

/** Says that the server has not answered: above the device's copy, or in its place if there is none. */
export function LoadNotice({ copy, failure, loading, retry }: Loaded<unknown>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const action = { label: t("common.tryAgain"), onPress: retry };
  if (copy) {
    if (!failure) return null;
    const day = format.day(wallClockAt(copy.savedAt, deviceTimeZone()).slice(0, 10), "dayMonth");
    return (
      <Banner tone="warning" icon="cloud-offline-outline" text={t("reading.savedCopy", { day })} action={action} />
    );
  }
  if (loading) return <Skeleton height={180} />;
  return (
    <>
      <Card>
        <EmptyState
          icon="cloud-offline-outline"
          title={t("reading.notLoaded")}
          message={messageOf(failure)}
          action={action}
        />
      </Card>
      <MissingServer />
    </>
  );
}

import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { AccountGate } from "@/components/community/AccountGate";
import { CommunityDrillDetail } from "@/components/community/CommunityDrillDetail";
import { FetchFailure } from "@/components/community/FetchFailure";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useCommunity } from "@/hooks/community/useCommunity";
import { useFetch } from "@/hooks/community/useFetch";
import type { ScreenProps } from "@/navigation/types";
import { cachedDrills } from "@/services/community/cache";
import { fetchDrill } from "@/services/community/requests";

export function CommunityDrillScreen({ route }: ScreenProps<"CommunityDrill">): ReactElement {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const { lists, foresee } = useCommunity();
  const { loading, failure, retry } = useFetch(useCallback((signal) => fetchDrill(communityId, signal), [communityId]));
  const cached = cachedDrills(lists).find(({ id }) => id === communityId);
  const drill = cached && foresee(cached);
  const notice = <FetchFailure failure={failure} cached={drill !== undefined} onRetry={retry} />;

  if (drill) return <CommunityDrillDetail key={drill.id} drill={drill} notice={notice} />;
  const gone = <EmptyState icon="help-circle-outline" title={t("community.gone")} />;
  return (
    <Screen title={t("drills.tabs.community")} scroll={false}>
      <AccountGate>{loading ? <Skeleton /> : failure ? notice : gone}</AccountGate>
    </Screen>
  );
}

import { DRILL_VIEWS, type DrillView } from "@coach/domain/api";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { FilteredListProps } from "@/components/training/drills/DrillList";
import { DrillRow } from "@/components/training/drills/DrillRow";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { LongList } from "@/components/ui/LongList";
import { Skeleton } from "@/components/ui/Skeleton";
import { Stack } from "@/components/ui/Stack";
import { useCommunityList } from "@/hooks/community/useCommunityList";
import { useFetch } from "@/hooks/community/useFetch";
import { fetchShelf } from "@/services/community/requests";
import { factsText, kindText } from "@/services/training/drillWords";
import { FetchFailure } from "./FetchFailure";
import { HiddenAuthors } from "./HiddenAuthors";

interface CommunityListProps extends FilteredListProps {
  onShowOwn(): void;
}

export function CommunityList({ filter, onClearFilter, onShowOwn }: CommunityListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<DrillView>("newest");
  const { name, drills, loading, failure, retry, loadMore } = useCommunityList(filter, view);
  useFetch(fetchShelf);

  const nothing = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="search"
      title={t("drills.noMatch.title")}
      message={t("drills.noMatch.message")}
      action={{ label: t("drills.clearFilters"), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t(view === "own" ? "community.empty.own" : "community.empty.title")}
      message={t("community.empty.message")}
      action={{ label: t("community.empty.action"), onPress: onShowOwn }}
    />
  );

  return (
    <LongList
      // A new query starts at the top.
      key={name}
      data={drills}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Stack style={{ paddingBottom: 4 }}>
          <ChipGroup
            scroll
            hideLabel
            label={t("community.view")}
            options={DRILL_VIEWS.map((value) => ({ value, label: t(`community.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <HiddenAuthors />
          <FetchFailure failure={failure} cached={drills.length > 0} onRetry={retry} />
        </Stack>
      }
      ListEmptyComponent={loading ? <Skeleton /> : failure ? undefined : nothing}
      ListFooterComponent={
        loadMore && (
          <Button
            variant="soft"
            label={t(failure ? "community.moreFailed" : "community.more")}
            busy={loading}
            onPress={loadMore}
          />
        )
      }
      renderItem={({ item: drill }) => (
        <DrillRow
          drill={drill}
          eyebrow={kindText(t, drill)}
          details={[
            factsText(t, drill),
            t("community.likes", { count: drill.likes }),
            drill.key ? t("community.yours") : drill.author,
          ]}
          onPress={() => navigation.navigate("CommunityDrill", { communityId: drill.id })}
        />
      )}
    />
  );
}

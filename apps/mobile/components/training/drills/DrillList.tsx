import { type Drill, type DrillFilter, filterDrills, groupByExercise } from "@coach/domain/training";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LongList } from "@/components/ui/LongList";
import { Text } from "@/components/ui/Text";
import { ageText, factsText, kindText } from "@/services/training/drillWords";
import { DrillRow } from "./DrillRow";

export interface FilteredListProps {
  filter: DrillFilter;
  onClearFilter(): void;
}

export function DrillList({ drills, filter, onClearFilter }: FilteredListProps & { drills: Drill[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useMemo(() => filterDrills(drills, filter), [drills, filter]);
  const groups = useMemo(() => groupByExercise(matches), [matches]);

  if (matches.length === 0) {
    const create = { label: t("drills.creator.title"), onPress: () => navigation.navigate("DrillCreator") };
    const clear = { label: t("drills.clearFilters"), onPress: onClearFilter };
    const reason = drills.length === 0 ? "noneOwn" : "noMatch";
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon={reason === "noneOwn" ? "create-outline" : "search"}
          title={t(`drills.${reason}.title`)}
          message={t(`drills.${reason}.message`)}
          action={reason === "noneOwn" ? create : clear}
        />
      </ScrollView>
    );
  }

  const summary = [
    t("drills.count", { count: matches.length }),
    filter.age && ageText(t, filter.age),
    filter.players && t("drills.players", { range: filter.players }),
  ];
  return (
    <LongList
      // A new filter starts at the top.
      key={JSON.stringify(filter)}
      data={groups}
      keyExtractor={({ lead }) => lead.id}
      ListHeaderComponent={
        <Text variant="label" color="secondary" aria-live="polite">
          {summary.filter(Boolean).join(" · ")}
        </Text>
      }
      renderItem={({ item: { lead, progressions } }) => (
        <DrillRow
          drill={lead}
          eyebrow={kindText(t, lead)}
          details={[
            factsText(t, lead),
            progressions.length > 0 && t("drills.progressionCount", { count: progressions.length }),
            lead.source === "community" && t("drills.source.community"),
          ]}
          onPress={() => navigation.navigate("Drill", { drillId: lead.id })}
        />
      )}
    />
  );
}

import type { DrillFilter } from "@coach/domain/training";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountGate } from "@/components/community/AccountGate";
import { CommunityList } from "@/components/community/CommunityList";
import { DrillFilters } from "@/components/training/drills/DrillFilters";
import { DrillList } from "@/components/training/drills/DrillList";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import type { ScreenProps } from "@/navigation/types";

const TABS = ["builtin", "mine", "community"] as const;

export function DrillLibraryScreen({ navigation }: ScreenProps<"DrillLibrary">): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("builtin");
  const [filter, setFilter] = useState<DrillFilter>({});
  const clearFilter = (): void => setFilter({});
  return (
    <Screen
      title={t("drills.library")}
      scroll={false}
      actions={
        <IconButton
          icon="add"
          fill="accent"
          label={t("drills.creator.title")}
          onPress={() => navigation.navigate("DrillCreator")}
        />
      }
    >
      <Segmented
        label={t("drills.library")}
        options={TABS.map((value) => ({ value, label: t(`drills.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <DrillFilters filter={filter} onChange={setFilter} />
      <Stack grow>
        {tab === "community" ? (
          <AccountGate>
            <CommunityList filter={filter} onClearFilter={clearFilter} onShowOwn={() => setTab("mine")} />
          </AccountGate>
        ) : (
          <WithDrills>
            {({ builtin, own }) => (
              <DrillList
                key={tab}
                drills={tab === "mine" ? own : builtin}
                filter={filter}
                onClearFilter={clearFilter}
              />
            )}
          </WithDrills>
        )}
      </Stack>
    </Screen>
  );
}

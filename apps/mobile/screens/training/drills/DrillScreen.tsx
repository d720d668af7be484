import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DrillDetail } from "@/components/training/drills/DrillDetail";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { Gone } from "@/components/ui/Gone";
import type { ScreenProps } from "@/navigation/types";

export function DrillScreen({ route, navigation }: ScreenProps<"Drill">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDrills screenTitle={t("drills.library")}>
      {(library) => {
        const drill = library.find(route.params.drillId);
        if (!drill) return <Gone />;
        return (
          <DrillDetail
            key={drill.id}
            drill={drill}
            library={library}
            onShow={(drillId) => navigation.setParams({ drillId })}
          />
        );
      }}
    </WithDrills>
  );
}

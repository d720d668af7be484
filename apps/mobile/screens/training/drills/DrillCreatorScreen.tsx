import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DrillEditor } from "@/components/training/drills/DrillEditor";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { Gone } from "@/components/ui/Gone";
import type { ScreenProps } from "@/navigation/types";

export function DrillCreatorScreen({ route, navigation }: ScreenProps<"DrillCreator">): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDrills screenTitle={t("drills.creator.title")}>
      {(library) => {
        const original = library.find(route.params?.drillId ?? "");
        if (route.params?.drillId && !original) return <Gone />;
        return (
          <DrillEditor
            original={original}
            onSaved={(drillId, publish) => {
              navigation.popTo("Drill", { drillId });
              if (publish) navigation.navigate("PublishDrill", { drillId });
            }}
          />
        );
      }}
    </WithDrills>
  );
}

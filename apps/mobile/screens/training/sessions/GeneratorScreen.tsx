import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { Generator } from "@/components/training/sessions/Generator";
import { useEvent } from "@/hooks/useEvent";
import type { ScreenProps } from "@/navigation/types";

export function GeneratorScreen({ route }: ScreenProps<"Generator">): ReactElement {
  const { t } = useTranslation();
  // If the training is deleted meanwhile, the draft stays and saving asks for another.
  const event = useEvent(route.params?.eventId);
  return (
    <WithDrills screenTitle={t("sessions.generator.title")}>
      {(library) => <Generator library={library} event={event} />}
    </WithDrills>
  );
}

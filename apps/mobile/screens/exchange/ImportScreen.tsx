import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ImportReview } from "@/components/exchange/ImportReview";
import { SourcePicker } from "@/components/exchange/SourcePicker";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import type { ImportKind } from "@/hooks/exchange/useImportPlan";
import { useImportSource } from "@/hooks/exchange/useImportSource";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

const KINDS = ["schedule", "squad"] as const;

export function ImportScreen({ route }: ScreenProps<"Import">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const canEdit = useCanEdit();
  const [kind, setKind] = useState<ImportKind>(route.params?.as === "squad" ? "squad" : "schedule");
  // Kept here, so that rows that could not be read are still there to be mended.
  const [pasted, setPasted] = useState("");
  const source = useImportSource();

  if (source.opened) return <ImportReview kind={kind} opened={source.opened} onClose={source.close} />;
  return (
    <Screen title={t("exchange.import.title")} subtitle={team.name}>
      {canEdit ? (
        <>
          <Segmented
            label={t("exchange.import.what")}
            options={KINDS.map((value) => ({ value, label: t(`exchange.as.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <SourcePicker kind={kind} source={source} pasted={pasted} onPasted={setPasted} />
        </>
      ) : (
        <Banner text={t("common.errors.viewOnly")} />
      )}
    </Screen>
  );
}

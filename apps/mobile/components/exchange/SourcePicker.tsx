import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { TextField } from "@/components/ui/TextField";
import type { ImportKind } from "@/hooks/exchange/useImportPlan";
import type { ImportSource } from "@/hooks/exchange/useImportSource";

interface SourcePickerProps {
  kind: ImportKind;
  source: ImportSource;
  pasted: string;
  onPasted(text: string): void;
}

export function SourcePicker({ kind, source, pasted, onPasted }: SourcePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {source.problem && (
        <Banner tone="danger" icon="alert-circle-outline" text={t(`exchange.problem.${source.problem}`)} />
      )}
      {source.slow && <Banner icon="hourglass-outline" text={t("exchange.import.slow")} />}
      <Card>
        <EmptyState
          icon={kind === "squad" ? "people-outline" : "calendar-outline"}
          title={t(`exchange.import.${kind}.headline`)}
          message={t(`exchange.import.${kind}.formats`)}
        />
        <Button
          size="large"
          icon="document-outline"
          label={t("exchange.import.pick")}
          busy={source.busy}
          onPress={source.pick}
        />
      </Card>
      <Card>
        <TextField
          multiline
          label={t("exchange.import.paste")}
          placeholder={t(`exchange.import.${kind}.example`)}
          autoCorrect={false}
          autoCapitalize="none"
          style={{ maxHeight: 200 }}
          value={pasted}
          onChange={onPasted}
        />
        <Button
          variant="soft"
          label={t("exchange.import.readPasted")}
          disabled={!pasted.trim()}
          onPress={() => source.paste(pasted)}
        />
      </Card>
    </>
  );
}

import { type Opponent, opponentsOf } from "@coach/domain/match";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Crest } from "@/components/team/Crest";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useTeam";
import { breakable } from "@/lib/breakable";
import { OpponentSheet } from "./OpponentSheet";

export function OpponentList(): ReactElement | null {
  const { t } = useTranslation();
  const records = useRecords();
  const opponents = useMemo(() => opponentsOf(records), [records]);
  const [open, setOpen] = useState<Opponent>();
  if (opponents.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("studio.brand.opponents")} />
      <Text variant="small" color="secondary">
        {t("studio.brand.opponentsHint")}
      </Text>
      <Card list>
        {opponents.map((opponent) => (
          <ListRow
            key={opponent.name}
            title={breakable(opponent.name)}
            subtitle={opponent.shortName}
            leading={<Crest club={opponent} size={40} />}
            onPress={() => setOpen(opponent)}
          />
        ))}
      </Card>
      {open && <OpponentSheet opponent={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

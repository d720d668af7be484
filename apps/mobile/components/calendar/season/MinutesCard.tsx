import { FOCUS_AREAS } from "@coach/domain";
import type { FocusMinutes } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { MinutesBar } from "./MinutesBar";
import { WholeTrainingsNote } from "./WholeTrainingsNote";

export function MinutesCard({ minutes }: { minutes: FocusMinutes }): ReactElement {
  const { t } = useTranslation();
  const scale = Math.max(...Object.values(minutes).flatMap(({ planned, trained }) => [planned, trained]));
  return (
    <Card>
      <Row spread wrap gap={2}>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {t("calendar.season.minutes")}
        </Text>
        <Text variant="small" color="secondary">
          <Text variant="badge">{t("calendar.season.trained")}</Text> / {t("calendar.season.planned")}
        </Text>
      </Row>
      {FOCUS_AREAS.map((focus) => (
        <MinutesBar
          key={focus}
          focus={focus}
          label={t(`common.focus.${focus}`)}
          minutes={minutes[focus]}
          scale={scale}
        />
      ))}
      <WholeTrainingsNote />
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import type { ParentsCalendar } from "@/hooks/sync/useParentsCalendar";
import { shareText } from "@/services/files";

interface ParentsCalendarCardProps {
  calendar: ParentsCalendar;
  server: string;
  teamName: string;
  isOwner: boolean;
}

/** The owner switches it. Staff see it once it is on, and can pass its address on. */
export function ParentsCalendarCard({
  calendar,
  server,
  teamName,
  isOwner,
}: ParentsCalendarCardProps): ReactElement | null {
  const { t } = useTranslation();
  const link = calendar.path && server + calendar.path;
  if (!isOwner && !link) return null;
  return (
    <Card>
      {isOwner ? (
        <SwitchRow
          label={t("sync.calendar.title")}
          hint={t("sync.calendar.hint")}
          value={Boolean(link)}
          disabled={calendar.busy || calendar.path === undefined}
          onChange={calendar.turn}
        />
      ) : (
        <Text variant="cardTitle">{t("sync.calendar.title")}</Text>
      )}
      {link && (
        <>
          <Text testID="calendar-link" selectable variant="small" color="secondary" numberOfLines={1}>
            {link}
          </Text>
          <ButtonPair>
            <Button
              label={t("sync.calendar.send")}
              variant="soft"
              onPress={() => shareText(t("sync.calendar.message", { team: teamName, link }))}
            />
            {isOwner && (
              <Button
                label={t("sync.calendar.renew")}
                variant="neutral"
                onPress={() => calendar.offerNewAddress(t("sync.calendar.title"))}
              />
            )}
          </ButtonPair>
        </>
      )}
    </Card>
  );
}

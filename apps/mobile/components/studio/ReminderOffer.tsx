import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { usePreference } from "@/hooks/usePreference";
import { notifier } from "@/services/notifier";
import { askForReminders } from "@/services/reminders";
import { useAppSelector } from "@/store/hooks";
import { selectRecords, selectRemindedTeams } from "@/store/selectors";

/** Asks once, and only when there is a birthday to remind of. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [answered, setAnswered] = usePreference<boolean>("studio.remindersOffered", false);
  const useful = useAppSelector(
    (state) =>
      notifier.firesWhenClosed &&
      state.device.notifications === "undetermined" &&
      selectRemindedTeams(state).some(({ id }) =>
        Object.values(selectRecords(state, id).player).some(({ birthdate }) => birthdate),
      ),
  );
  if (answered || !useful) return null;
  const accept = (): void => {
    setAnswered(true);
    void askForReminders();
  };
  return (
    <Card>
      <Eyebrow icon="gift-outline" label={t("common.reminders")} />
      <Text>{t("studio.birthday.offer")}</Text>
      <ButtonPair>
        <Button variant="neutral" label={t("studio.birthday.notNow")} onPress={() => setAnswered(true)} />
        <Button variant="soft" label={t("studio.birthday.remindMe")} onPress={accept} />
      </ButtonPair>
    </Card>
  );
}

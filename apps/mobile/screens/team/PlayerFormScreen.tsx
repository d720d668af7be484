import { POSITIONS, SKILLS } from "@coach/domain";
import { fullName, isMinor, squadOn } from "@coach/domain/squad";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { PlayerAvatar } from "@/components/team/PlayerAvatar";
import { RatingField } from "@/components/team/RatingField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Gone } from "@/components/ui/Gone";
import { MomentField } from "@/components/ui/MomentField";
import { PictureField } from "@/components/ui/PictureField";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { usePlayerForm } from "@/hooks/team/usePlayerForm";
import { useToday } from "@/hooks/useClock";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { confirm } from "@/services/dialog";

export function PlayerFormScreen({ route }: ScreenProps<"PlayerForm">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  // Held from the start: if a colleague deletes the player meanwhile, saving revives them.
  const [player] = useState(() => records.player[route.params?.playerId ?? ""]);
  const { form, field, values, dirty, saving, saveThen } = usePlayerForm(player);
  const leave = useLeaveGuard(dirty);
  const firstName = useRef<TextInput>(null);
  const lastName = useRef<TextInput>(null);
  const [lastAdded, setLastAdded] = useState<string>();
  const [detailed, setDetailed] = useState(Boolean(player));
  if (route.params?.playerId && !player) return <Gone />;

  const sameNumber = squadOn(records, today).find(
    ({ id, number }) => id !== player?.id && String(number) === values.number,
  );

  const saveAndClose = saveThen(() => leave());
  const saveAndContinue = saveThen((saved) => {
    form.reset();
    setLastAdded(fullName(saved));
    firstName.current?.focus();
  });
  const onEnter = player ? saveAndClose : saveAndContinue;

  const askConsent = async (): Promise<boolean> => {
    if (values.consent || !isMinor(values, team, today)) return true;
    const given = await confirm({
      title: t("squad.askConsent.title"),
      message: t("squad.askConsent.message"),
      confirmLabel: t("squad.askConsent.confirm"),
    });
    field("consent").onChange(given);
    return given;
  };

  const footer = (
    <Row>
      {!player && (
        <Button
          grow
          size="large"
          variant="soft"
          label={t("squad.saveAndNext")}
          disabled={saving}
          onPress={saveAndContinue}
        />
      )}
      <Button
        grow
        size="large"
        label={t("common.save")}
        disabled={saving}
        onPress={lastAdded && !dirty ? () => leave() : saveAndClose}
      />
    </Row>
  );

  return (
    <Screen
      title={t(player ? "squad.edit" : "squad.add")}
      subtitle={lastAdded && t("squad.added", { name: lastAdded })}
      footer={footer}
    >
      <Card>
        <Row align="flex-start">
          <TextField
            grow
            ref={firstName}
            label={t("squad.firstName")}
            autoFocus={!player}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            blurOnSubmit={false}
            onSubmitEditing={() => lastName.current?.focus()}
            {...field("firstName")}
          />
          <TextField
            grow
            ref={lastName}
            label={t("squad.lastName")}
            autoCapitalize="words"
            autoCorrect={false}
            blurOnSubmit={false}
            onSubmitEditing={onEnter}
            {...field("lastName")}
          />
        </Row>
        <Row align="flex-start">
          <Stack style={{ width: 104 }}>
            <TextField
              label={t("squad.number")}
              inputMode="numeric"
              blurOnSubmit={false}
              onSubmitEditing={onEnter}
              {...field("number")}
            />
          </Stack>
          <MomentField grow optional mode="date" label={t("squad.birthdate")} {...field("birthdate")} />
        </Row>
        {sameNumber && (
          <Text variant="small" color="secondary">
            {t("squad.numberTaken", { name: fullName(sameNumber) })}
          </Text>
        )}
        <ChipGroup
          label={t("squad.position")}
          options={POSITIONS.map((value) => ({ value, label: t(`common.positionShort.${value}`) }))}
          value={values.position}
          onChange={(position) => field("position").onChange(position === values.position ? undefined : position)}
        />
        <RatingField label={t("squad.skill")} {...field("skill")} />
      </Card>
      <Card>
        <PictureField
          label={t("squad.photo")}
          kind="portrait"
          ask={askConsent}
          preview={<PlayerAvatar player={{ photoUri: values.photoUri }} size={52} />}
          {...field("photoUri")}
        />
        <SwitchRow label={t("squad.consent")} hint={t("squad.consentHint")} {...field("consent")} />
      </Card>
      {detailed ? (
        <Card>
          {SKILLS.map((skill) => (
            <RatingField key={skill} label={t(`squad.skills.${skill}`)} {...field(`skills.${skill}`)} />
          ))}
          <MomentField optional mode="date" label={t("squad.leftOn")} {...field("leftOn")} />
        </Card>
      ) : (
        <Button
          variant="neutral"
          icon="options-outline"
          label={t("squad.moreDetails")}
          onPress={() => setDetailed(true)}
        />
      )}
    </Screen>
  );
}

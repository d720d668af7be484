import type { CalendarEvent } from "@coach/domain/calendar";
import { formationsFor } from "@coach/domain/formations";
import { changeFormation, isUnavailable, previousLineup, startersIn, usualFormation } from "@coach/domain/match";
import { squadOn } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Stepper } from "@/components/ui/Stepper";
import { useLineup } from "@/hooks/studio/useLineup";
import { useLineupDrag } from "@/hooks/studio/useLineupDrag";
import { useRecords } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { eventName } from "@/services/calendar/eventTexts";
import { Bench } from "./Bench";
import type { Board } from "./board";
import { DraggedShirt } from "./DraggedShirt";
import { LineupPitch } from "./LineupPitch";
import { PlayerActions } from "./PlayerActions";
import { SquadTray } from "./SquadTray";

export function LineupBoard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const editor = useLineup(event);
  const { lineup, selectedId, change } = editor;
  const drag = useLineupDrag(lineup, editor.move);
  const board: Board = { editor, drag, players: records.player, isOut: ({ id }) => isUnavailable(records, event, id) };
  const squad = squadOn(records, event.day);
  const formations = formationsFor(lineup.formation.playersASide);
  const isEmpty = startersIn(lineup) === 0;
  const previous = isEmpty && lineup.bench.length === 0 ? previousLineup(records, event) : undefined;

  const footer =
    squad.length === 0 ? (
      <Button
        size="large"
        label={t("studio.missing.player.action")}
        onPress={() => navigationRef.navigate("PlayerForm")}
      />
    ) : (
      <>
        {selectedId && <PlayerActions editor={editor} playerId={selectedId} />}
        <SquadTray {...board} squad={squad} />
      </>
    );
  const graphic = (
    <IconButton
      icon="share-outline"
      fill="accent"
      label={t("lineup.graphic")}
      disabled={isEmpty}
      onPress={() => navigationRef.navigate("Graphic", { type: "lineup", eventId: event.id })}
    />
  );

  return (
    <>
      <Screen
        title={t("lineup.title")}
        subtitle={eventName(event)}
        actions={graphic}
        footer={footer}
        scrollEnabled={!drag.dragged}
      >
        {previous && (
          <Banner
            tone="accent"
            icon="time-outline"
            text={t("lineup.previous")}
            action={{ label: t("lineup.usePrevious"), onPress: () => change(() => previous) }}
          />
        )}
        <ChipGroup
          scroll
          hideLabel
          label={t("lineup.formation")}
          options={formations.map((formation) => ({ value: formation, label: formation.name }))}
          value={formations.find(({ name }) => name === lineup.formation.name)}
          onChange={(formation) => change((current) => changeFormation(current, formation))}
        />
        <LineupPitch {...board} />
        <Bench {...board} />
        <Card>
          <Stepper
            label={t("lineup.playersASide")}
            hint={t("lineup.hint")}
            min={3}
            max={11}
            value={lineup.formation.playersASide}
            onChange={(size) => change((current) => changeFormation(current, usualFormation(size)))}
          />
        </Card>
      </Screen>
      <DraggedShirt drag={drag} />
    </>
  );
}

import type { CalendarEvent } from "@coach/domain/calendar";
import { isUnavailable, previousLineup, spotOf, startersIn, withoutPlayers } from "@coach/domain/match";
import { fullName, squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { layout } from "@/constants/theme";
import { useLineup } from "@/hooks/studio/useLineup";
import { useLineupDrag } from "@/hooks/studio/useLineupDrag";
import { useLargeText } from "@/hooks/useLargeText";
import { useRecords } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { eventName } from "@/services/calendar/eventTexts";
import { Bench } from "./Bench";
import type { Board } from "./board";
import { DraggedShirt } from "./DraggedShirt";
import { FormationRow } from "./FormationRow";
import { LineupOptions } from "./LineupOptions";
import { LineupPitch } from "./LineupPitch";
import { PlayerActions } from "./PlayerActions";
import { SquadTray } from "./SquadTray";

export function LineupBoard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const largeText = useLargeText();
  const editor = useLineup(event);
  const { lineup, selectedId, change } = editor;
  const drag = useLineupDrag(lineup, editor.move);
  const [showsOptions, setShowsOptions] = useState(false);
  const isOut = (playerId: string): boolean => isUnavailable(records, event, playerId);
  const board: Board = { editor, drag, players: records.player, isOut: ({ id }) => isOut(id) };
  const squad = squadOn(records, event.day);
  const previous = useMemo(() => previousLineup(records, event), [records, event]);
  const isEmpty = startersIn(lineup) === 0;
  const missing = Object.values(records.player).filter(({ id }) => spotOf(lineup, id) !== "out" && isOut(id));

  const footer =
    squad.length === 0 ? (
      <Button
        size="large"
        label={t("studio.missing.player.action")}
        onPress={() => navigationRef.navigate("PlayerForm")}
      />
    ) : (
      <>
        {selectedId ? (
          <PlayerActions editor={editor} playerId={selectedId} />
        ) : (
          <FormationRow editor={editor} onMore={() => setShowsOptions(true)} />
        )}
        <SquadTray {...board} squad={squad} />
      </>
    );
  const graphic = (
    <IconButton
      icon="megaphone"
      fill="accent"
      label={t("lineup.graphic")}
      disabled={isEmpty}
      onPress={() => navigationRef.navigate("Graphic", { type: "lineup", eventId: event.id })}
    />
  );

  // In the header, since on a small phone anything above the pitch pushes the goalkeeper out of sight.
  const reuse = previous &&
    isEmpty &&
    lineup.bench.length === 0 && { label: t("lineup.usePrevious"), onPress: () => change(() => previous) };
  const shortcut =
    reuse &&
    (largeText ? <IconButton icon="time-outline" {...reuse} /> : <Button size="small" variant="soft" {...reuse} />);

  return (
    <>
      <Screen
        title={t("lineup.title")}
        subtitle={eventName(event)}
        actions={shortcut || graphic}
        footer={footer}
        scroll={false}
      >
        <ScrollView scrollEnabled={!drag.dragged} contentContainerStyle={{ flexGrow: 1, gap: layout.gap }}>
          {missing.length > 0 && (
            <Banner
              tone="warning"
              icon="alert-circle-outline"
              text={t("lineup.cannotPlay", { count: missing.length, names: missing.map(fullName).join(", ") })}
              action={{ label: t("lineup.remove"), onPress: () => change((all) => withoutPlayers(all, isOut)) }}
            />
          )}
          <LineupPitch {...board} />
          <Bench {...board} />
        </ScrollView>
      </Screen>
      {showsOptions && <LineupOptions editor={editor} previous={previous} onClose={() => setShowsOptions(false)} />}
      <DraggedShirt drag={drag} />
    </>
  );
}

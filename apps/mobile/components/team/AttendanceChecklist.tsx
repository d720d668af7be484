import { ATTENDANCE_STATES, type AttendanceState } from "@coach/domain";
import { markOf, markPlayer, markRest, rosterOf } from "@coach/domain/attendance";
import type { CalendarEvent } from "@coach/domain/calendar";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { confirm } from "@/services/dialog";
import { save } from "@/store/save";
import { AttendanceRow, STATE_LOOKS } from "./AttendanceRow";

/** Attendance on a training, and availability on anything else. */
export function AttendanceChecklist({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const [touched, setTouched] = useState(false);
  const training = event.type === "training";
  const roster = rosterOf(records, event);
  const states = roster.map(({ id }) => markOf(records, event.id, id));
  const present = states.filter((state) => state === "present").length;
  const unmarked = states.filter((state) => !state).length;
  const labels = useMemo(
    () => t(training ? "common.attendance" : "squad.checklist.available", { returnObjects: true }),
    [t, training],
  );

  // A steady callback lets a tap redraw its own row alone.
  const latest = useRef({ records, event });
  latest.current = { records, event };
  const mark = useCallback((playerId: string, state: AttendanceState | undefined) => {
    setTouched(true);
    return save(markPlayer(latest.current.records, latest.current.event, playerId, state));
  }, []);

  usePreventRemove(touched && training && event.day <= today && present > 0 && unmarked > 0, async ({ data }) => {
    const agreed = await confirm({
      title: t("squad.checklist.rest.title", { count: unmarked }),
      message: t("squad.checklist.rest.message"),
      confirmLabel: t("squad.checklist.rest.confirm"),
      cancelLabel: t("squad.checklist.rest.skip"),
    });
    if (agreed) await save(markRest(latest.current.records, event, "absent"));
    navigation.dispatch(data.action);
  });

  return (
    <Card style={{ gap: 8 }}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading">
          {t(training ? "squad.checklist.attendance" : "squad.checklist.availability")}
        </Text>
        <Text variant="cardTitle" color="accent">
          {t("squad.checklist.count", { present, total: roster.length })}
        </Text>
      </Row>
      {roster.length === 0 ? (
        canEdit && (
          <Button variant="soft" label={t("home.empty.action")} onPress={() => navigation.navigate("PlayerForm")} />
        )
      ) : (
        <>
          {canEdit && (
            <Button
              variant="soft"
              icon="checkmark-done"
              disabled={unmarked === 0}
              label={t(training ? "squad.checklist.allPresent" : "squad.checklist.allAvailable")}
              onPress={() => save(markRest(records, event, "present"))}
            />
          )}
          <Row wrap aria-hidden gap={0} style={{ justifyContent: "flex-end", columnGap: 8 }}>
            {ATTENDANCE_STATES.map((state) => (
              <Row key={state} gap={3}>
                <Icon name={STATE_LOOKS[state].icon} color={STATE_LOOKS[state].color} size={14} />
                <Text variant="small" color="secondary">
                  {labels[state]}
                </Text>
              </Row>
            ))}
          </Row>
        </>
      )}
      {roster.map((player, index) => (
        <AttendanceRow
          key={player.id}
          player={player}
          state={states[index]}
          labels={labels}
          disabled={!canEdit}
          onMark={mark}
        />
      ))}
      <SyncNotice />
    </Card>
  );
}

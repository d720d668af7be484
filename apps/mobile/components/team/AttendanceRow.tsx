import { ATTENDANCE_STATES, type AttendanceState, type Player } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import { memo, type ReactElement, startTransition, useOptimistic } from "react";
import { disc } from "@/components/ui/disc";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { useLargeText } from "@/hooks/useLargeText";
import { useTheme } from "@/hooks/useTheme";

export const STATE_LOOKS = {
  present: { icon: "checkmark", color: "accent" },
  absent: { icon: "close", color: "danger" },
  excused: { icon: "mail-outline", color: "warning" },
} as const;

interface AttendanceRowProps {
  player: Player;
  state: AttendanceState | undefined;
  labels: Record<AttendanceState, string>;
  disabled: boolean;
  onMark(playerId: string, state: AttendanceState | undefined): Promise<unknown>;
}

export const AttendanceRow = memo(function AttendanceRow({
  player,
  state,
  labels,
  disabled,
  onMark,
}: AttendanceRowProps): ReactElement {
  const { colors } = useTheme();
  const largeText = useLargeText();
  const name = fullName(player);
  // The mark shows at once, and goes again if it cannot be stored.
  const [shown, show] = useOptimistic(state);
  const mark = (next: AttendanceState | undefined): void => {
    const saving = onMark(player.id, next);
    startTransition(async () => {
      show(next);
      await saving;
    });
  };
  return (
    <Row gap={4} wrap={largeText} role="radiogroup" aria-label={name} style={{ justifyContent: "flex-end" }}>
      <Text variant="cardTitle" style={{ flex: 1, minWidth: largeText ? "100%" : 0 }}>
        {player.number !== undefined && <Text variant="label" color="secondary">{`${player.number}\u2002`}</Text>}
        {name}
      </Text>
      {ATTENDANCE_STATES.map((option) => {
        const { icon, color } = STATE_LOOKS[option];
        const chosen = option === shown;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${name}: ${labels[option]}`}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => mark(chosen ? undefined : option)}
            style={disc(layout.target, colors[chosen ? color : "inset"])}
          >
            <Icon name={icon} color={chosen ? "page" : "secondary"} />
          </Touchable>
        );
      })}
    </Row>
  );
});

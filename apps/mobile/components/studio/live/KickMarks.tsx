import type { Kick } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";

/** One side's penalties, in order. */
export function KickMarks({ kicks }: { kicks: Kick[] }): ReactElement | null {
  const { t } = useTranslation();
  if (kicks.length === 0) return null;
  const spoken = kicks.map(({ scored }) => t(scored ? "lineup.live.scored" : "lineup.live.missed")).join(", ");
  return (
    <Row wrap gap={0} role="img" accessible aria-label={spoken} style={{ justifyContent: "center" }}>
      {kicks.map(({ scored }, index) => (
        <Icon
          key={index}
          name={scored ? "checkmark-circle" : "close-circle-outline"}
          size={18}
          color={scored ? "accent" : "danger"}
        />
      ))}
    </Row>
  );
}

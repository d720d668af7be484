import { opponentId, type TeamRecords } from "@coach/domain";
import type { ReactElement } from "react";
import { Crest } from "@/components/team/Crest";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

/** The opponent's crest and name. */
export function OpponentLine({ name, records }: { name: string; records: TeamRecords }): ReactElement {
  return (
    <Row>
      <Crest club={records.opponent[opponentId(name)] ?? { name }} size={40} />
      <Text variant="cardTitle">{name}</Text>
    </Row>
  );
}

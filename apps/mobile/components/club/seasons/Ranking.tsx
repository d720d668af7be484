import type { ReactElement } from "react";
import { Eyebrow } from "@/components/ui/Eyebrow";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

interface RankingProps {
  title: string;
  icon: IconName;
  lines: { name: string; value: string }[];
}

export function Ranking({ title, icon, lines }: RankingProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Stack gap={3} style={{ marginTop: 4 }}>
      <Eyebrow icon={icon} label={title} />
      {[...lines.entries()].map(([place, { name, value }]) => (
        <Row key={place} accessible spread>
          <Text>{name}</Text>
          <Text variant="cardTitle" style={{ flexShrink: 0 }}>
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

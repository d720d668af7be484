import { tacticCardsFor } from "@coach/content/tactics";
import { pitchAspect } from "@coach/graphics/pitch";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { PitchDiagram } from "@/components/training/pitch/PitchDiagram";
import { PLAY_KINDS } from "@/components/training/pitch/PlaySheet";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { useRecords, useTeam } from "@/hooks/useTeam";

type Kind = (typeof PLAY_KINDS)[number];

/** The team's plays and the built-in tactics for its size, to swipe through. */
export function TacticCards(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { playersASide } = useTeam();
  const plays = useRecords().tacticPlay;
  const pager = useRef<ScrollView>(null);
  const [kind, setKind] = useState<Kind>("attack");
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);

  const cards = [
    ...Object.values(plays).map((play) => ({
      ...play,
      title: play.name,
      diagram: play.drawing,
      description: t("match.ownPlay"),
      // With no text to show, a play takes the room for its drawing.
      aspect: pitchAspect(play.drawing.pitch),
    })),
    ...tacticCardsFor(playersASide).map((card) => ({
      ...card,
      title: card.title[language],
      description: card.description[language],
      aspect: 1.1,
    })),
  ].filter((card) => card.kind === kind);
  const turnTo = (next: number): void => pager.current?.scrollTo({ x: next * width });

  return (
    <Stack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Segmented
        label={t("match.tactics")}
        options={PLAY_KINDS.map((value) => ({ value, label: t(`pitch.plays.kinds.${value}`) }))}
        value={kind}
        onChange={(next) => {
          if (next !== kind) setPage(0);
          setKind(next);
        }}
      />
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t("match.previous")}
          disabled={page <= 0}
          onPress={() => turnTo(page - 1)}
        />
        <Text variant="label" color="secondary" aria-live="polite">
          {t("match.position", { number: page + 1, total: cards.length })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("match.next")}
          disabled={page >= cards.length - 1}
          onPress={() => turnTo(page + 1)}
        />
      </Row>
      <ScrollView
        key={kind}
        ref={pager}
        testID="tactic-cards"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / (width || 1)))}
      >
        {width > 0 &&
          cards.map(({ id, title, description, diagram, aspect }, place) => (
            <Card key={id} style={{ width, flexGrow: 1 }}>
              {Math.abs(place - page) <= 1 ? (
                <PitchDiagram diagram={diagram} aspect={aspect} label={t("pitch.diagramOf", { title })} />
              ) : (
                // Holds the room of a diagram that is more than one swipe away.
                <View style={{ aspectRatio: aspect }} />
              )}
              <Text variant="heading">{title}</Text>
              <Text color="secondary">{description}</Text>
            </Card>
          ))}
      </ScrollView>
    </Stack>
  );
}

import { BOOKS } from "@coach/content/books";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Prose } from "@/components/online/Prose";
import { TextSizeButton } from "@/components/online/TextSizeButton";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Gone } from "@/components/ui/Gone";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { NO_CHAPTER, useBookmark } from "@/hooks/online/useBookmark";
import type { ScreenProps } from "@/navigation/types";

export function BookScreen({ route }: ScreenProps<"Book">): ReactElement {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const [bookmark, setBookmark] = useBookmark(bookId);
  const [open, setOpen] = useState(bookmark);
  const book = BOOKS.find(({ id }) => id === bookId);
  if (!book) return <Gone />;
  const { chapters } = book;
  const chapter = chapters[open];
  if (!chapter) {
    return (
      <Screen title={book.title}>
        <SectionTitle title={t("reading.contents")} />
        <Card list>
          {chapters.map(({ title }, index) => (
            <ListRow
              key={title}
              title={`${index + 1}. ${title}`}
              subtitle={index === bookmark ? t("reading.marked") : undefined}
              icon={index === bookmark ? "bookmark" : "document-text-outline"}
              onPress={() => setOpen(index)}
            />
          ))}
        </Card>
        <Banner text={t("reading.origin")} />
      </Screen>
    );
  }
  const marked = bookmark === open;
  const footer = (
    <Row spread>
      <IconButton
        icon="arrow-back"
        label={t("reading.previous")}
        disabled={open === 0}
        onPress={() => setOpen(open - 1)}
      />
      <IconButton icon="list" label={t("reading.contents")} onPress={() => setOpen(NO_CHAPTER)} />
      <TextSizeButton />
      <IconButton
        icon={marked ? "bookmark" : "bookmark-outline"}
        fill={marked ? "accent" : "inset"}
        label={t(marked ? "reading.removeBookmark" : "reading.bookmark")}
        onPress={() => setBookmark(marked ? NO_CHAPTER : open)}
      />
      <IconButton
        icon="arrow-forward"
        label={t("reading.next")}
        disabled={open + 1 === chapters.length}
        onPress={() => setOpen(open + 1)}
      />
    </Row>
  );
  return (
    // The key starts each chapter at its top.
    <Screen key={open} title={book.title} footer={footer}>
      <Card>
        <Eyebrow label={t("reading.chapterOf", { number: open + 1, total: chapters.length })} />
        <Text role="heading" aria-level={2} variant="heading">
          {chapter.title}
        </Text>
        <Prose markdown={chapter.markdown} />
      </Card>
    </Screen>
  );
}

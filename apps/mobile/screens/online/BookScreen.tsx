import { BOOKS } from "@coach/content/books";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChapterText } from "@/components/online/ChapterText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Gone } from "@/components/ui/Gone";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { usePreference } from "@/hooks/usePreference";
import type { ScreenProps } from "@/navigation/types";

const NO_CHAPTER = -1;

export function BookScreen({ route }: ScreenProps<"Book">): ReactElement {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const [size, setSize] = usePreference<number>("reading.textSize", 17);
  const [bookmark, setBookmark] = usePreference<number>(`reading.bookmark.${bookId}`, NO_CHAPTER);
  const [open, setOpen] = useState(bookmark);
  const book = BOOKS.find(({ id }) => id === bookId);
  if (!book) return <Gone />;
  const chapter = book.chapters[open];
  if (!chapter) {
    return (
      <Screen title={book.title}>
        <SectionTitle title={t("reading.contents")} />
        <Card list>
          {book.chapters.map(({ title }, index) => (
            <ListRow
              key={title}
              title={title}
              icon={index === bookmark ? "bookmark" : "document-text-outline"}
              onPress={() => setOpen(index)}
            />
          ))}
        </Card>
      </Screen>
    );
  }
  const marked = bookmark === open;
  const actions = (
    <>
      <IconButton icon="list" label={t("reading.contents")} onPress={() => setOpen(NO_CHAPTER)} />
      <IconButton
        icon={marked ? "bookmark" : "bookmark-outline"}
        label={t(marked ? "reading.removeBookmark" : "reading.bookmark")}
        onPress={() => setBookmark(marked ? NO_CHAPTER : open)}
      />
    </>
  );
  return (
    <Screen key={open} title={book.title} actions={actions}>
      <Card>
        <Stepper label={t("reading.textSize")} value={size} onChange={setSize} min={13} max={27} step={2} />
        <Text role="heading" aria-level={2} variant="heading">
          {chapter.title}
        </Text>
        <ChapterText markdown={chapter.markdown} size={size} />
      </Card>
      {open + 1 < book.chapters.length && <Button label={t("reading.next")} onPress={() => setOpen(open + 1)} />}
    </Screen>
  );
}

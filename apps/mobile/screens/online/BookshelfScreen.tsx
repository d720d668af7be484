import { BOOKS } from "@coach/content/books";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/types";

export function BookshelfScreen({ navigation }: ScreenProps<"Bookshelf">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("reading.shelf")}>
      <Card list>
        {BOOKS.map(({ id, title, subtitle }) => (
          <ListRow
            key={id}
            icon="book-outline"
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate("Book", { bookId: id })}
          />
        ))}
      </Card>
      <Banner text={t("reading.origin")} />
    </Screen>
  );
}

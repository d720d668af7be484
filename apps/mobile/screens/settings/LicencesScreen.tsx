import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";

interface Licensed {
  name: string;
  licence: string;
  text: string;
}

/** For screen readers in a browser. */
const IN_ENGLISH: object = { lang: "en" };

/** `scripts/licences.mjs` writes the file. */
async function loadLicences(): Promise<Licensed[]> {
  const { packages, texts } = await import("@/assets/licences.generated.json");
  return packages.map((entry) => ({ ...entry, text: texts[entry.text] ?? "" }));
}

/** Licence files are wrapped for a terminal. */
const unwrapped = (text: string): string => text.replace(/^[ \t]+/gm, "").replace(/(\S) *\n(?=[\w"])/g, "$1 ");

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const [list, setList] = useState<Licensed[]>();
  const [shown, setShown] = useState<Licensed>();
  useEffect(() => void loadLicences().then(setList, showBoundary), [showBoundary]);
  return (
    <Screen scroll={false} title={t("settings.about.licences")} subtitle={t("settings.about.licencesHint")}>
      {list ? (
        <View style={{ flex: 1 }} {...IN_ENGLISH}>
          <FlashList
            data={list}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => (
              <ListRow title={item.name} subtitle={item.licence} onPress={() => setShown(item)} />
            )}
          />
        </View>
      ) : (
        <Skeleton height={320} />
      )}
      <Sheet title={shown?.name ?? ""} open={shown !== undefined} onClose={() => setShown(undefined)}>
        <Text variant="small" selectable {...IN_ENGLISH}>
          {unwrapped(shown?.text ?? "")}
        </Text>
      </Sheet>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { breakable } from "@/lib/breakable";
import { goBack } from "@/navigation/actions";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Page, type PageProps } from "./Page";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface ScreenProps extends PageProps {
  title: string;
  subtitle?: string;
  /** One or two icon buttons. */
  actions?: ReactNode;
}

/** An inner screen: a header card with the way back, over a page. */
export function Screen({ title, subtitle, actions, ...page }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <Card style={{ flexDirection: "row", alignItems: "center", padding: 10, gap: 6 }}>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
      <Stack gap={0} grow style={{ paddingLeft: 4 }}>
        <Text
          role="heading"
          aria-level={1}
          variant={title.length > (actions ? 9 : 16) ? "heading" : "stat"}
          numberOfLines={2}
        >
          {breakable(title)}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Card>
  );
  return <Page header={header} {...page} />;
}

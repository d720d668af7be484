import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useBilling } from "@/hooks/settings/useBilling";
import { usePremium } from "@/hooks/usePremium";
import { goBack } from "@/navigation/actions";

const BENEFITS = [
  ["assistant", "chatbubbles-outline"],
  ["club", "shield-outline"],
  ["templates", "color-palette-outline"],
] as const;

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const { pending, ask } = useBilling();
  const premium = usePremium();

  async function purchase(): Promise<void> {
    if (await ask("purchase")) goBack();
  }

  const footer = premium ? (
    <Button
      size="large"
      variant="neutral"
      label={t("settings.subscription.cancel")}
      busy={pending === "cancel"}
      onPress={() => ask("cancel")}
    />
  ) : (
    <Button
      size="large"
      icon="sparkles"
      label={t("common.premium.unlock")}
      busy={pending === "purchase"}
      onPress={purchase}
    />
  );
  return (
    <Screen
      title={t("settings.subscription.title")}
      subtitle={t(premium ? "settings.subscription.active" : "settings.subscription.free")}
      footer={footer}
    >
      <Card list>
        {BENEFITS.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.subscription.${name}`)}
            subtitle={t(`settings.subscription.${name}Hint`)}
          />
        ))}
      </Card>
      <Banner tone="accent" text={t("settings.subscription.notice")} />
      <Text variant="small" color="secondary" center>
        {t("settings.subscription.keepsData")}
      </Text>
      <Button
        variant="soft"
        label={t("settings.subscription.restore")}
        busy={pending === "restore"}
        onPress={() => ask("restore")}
      />
    </Screen>
  );
}

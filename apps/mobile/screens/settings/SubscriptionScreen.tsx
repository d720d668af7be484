import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { usePremium } from "@/hooks/usePremium";
import { goBack } from "@/navigation/actions";
import { billing } from "@/services/billing";
import { showToast } from "@/services/toast";
import { useAppDispatch } from "@/store/hooks";
import { deviceChanged } from "@/store/slices/device";

const BENEFITS = [
  ["assistant", "chatbubbles-outline"],
  ["club", "business-outline"],
  ["templates", "color-palette-outline"],
] as const;

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const premium = usePremium();

  const purchase = async (): Promise<void> => {
    dispatch(deviceChanged(await billing.purchase()));
    showToast(t("settings.subscription.active"));
    goBack();
  };
  const restore = async (): Promise<void> => {
    const status = await billing.restore();
    dispatch(deviceChanged(status));
    showToast(t(status.premium ? "settings.subscription.active" : "settings.subscription.nothingToRestore"));
  };

  const footer = premium ? (
    <Button
      size="large"
      variant="neutral"
      label={t("settings.subscription.cancel")}
      onPress={async () => dispatch(deviceChanged(await billing.cancel()))}
    />
  ) : (
    <Button size="large" icon="sparkles" label={t("common.premium.unlock")} onPress={purchase} />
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
      <Button variant="soft" label={t("settings.subscription.restore")} onPress={restore} />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePremium } from "@/hooks/usePremium";
import { Card } from "./Card";
import { EmptyState } from "./EmptyState";

/** Shows its children with premium, and otherwise what they offer and the way to unlock them. */
export function PremiumGate({ pitch, children }: { pitch: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (usePremium()) return children;
  return (
    <Card>
      <EmptyState
        icon="sparkles"
        title={t("common.premium.title")}
        message={pitch}
        action={{ label: t("common.premium.unlock"), onPress: () => navigation.navigate("Subscription") }}
      />
    </Card>
  );
}

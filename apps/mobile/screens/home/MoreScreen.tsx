import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { TabScreen } from "@/components/ui/TabScreen";
import { MENU_GROUPS } from "@/navigation/feature";
import { features } from "@/navigation/features";

const entries = features.flatMap(({ menu = [] }) => menu);

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t("common.tabs.More")}>
      {MENU_GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionTitle title={t(`home.menu.${group}`)} />
          <Card list>
            {entries
              .filter((entry) => entry.group === group)
              .map(({ screen, label, icon }) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  title={t(label)}
                  onPress={() => navigation.navigate(screen as never)}
                />
              ))}
          </Card>
        </Fragment>
      ))}
    </TabScreen>
  );
}

import { currentSeason } from "@coach/domain/seasons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CurrentFocusTile } from "@/components/calendar/CurrentFocusTile";
import { OpenTasks } from "@/components/calendar/OpenTasks";
import { ClubHomeCard } from "@/components/club/ClubHomeCard";
import { AttendanceTile } from "@/components/home/AttendanceTile";
import { HomeHeader } from "@/components/home/HomeHeader";
import { UpcomingEvents } from "@/components/home/UpcomingEvents";
import { HomeNews } from "@/components/online/HomeNews";
import { StudioHomeCards } from "@/components/studio/StudioHomeCards";
import { TrainingHomeCards } from "@/components/training/TrainingHomeCards";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { layout } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import { useLargeText } from "@/hooks/useLargeText";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { navigationRef, openTab } from "@/navigation/actions";
import { eraseTeam } from "@/store/teams";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  const today = useToday();
  const season = currentSeason(records);
  const largeText = useLargeText();
  const tiles = (
    <>
      <AttendanceTile />
      <CurrentFocusTile />
    </>
  );
  return (
    <Page clearance={layout.tabBarHeight + 8}>
      <HomeHeader />
      <ClubHomeCard />
      {team.demo && (
        <Banner
          tone="warning"
          text={t("home.demoNotice")}
          action={{ label: t("home.removeDemo"), onPress: () => eraseTeam(team.id) }}
        />
      )}
      {canEdit && today > season.end && (
        <Banner
          tone="accent"
          icon="trophy-outline"
          text={t("home.seasonOver", { season: season.label })}
          action={{ label: t("seasons.title"), onPress: () => navigationRef.navigate("HallOfFame") }}
        />
      )}
      {canEdit && Object.keys(records.player).length === 0 && (
        <Card>
          <EmptyState
            icon="people-outline"
            title={t("home.empty.title")}
            message={t("home.empty.message")}
            action={{ label: t("home.empty.action"), onPress: () => openTab("Squad") }}
          />
        </Card>
      )}
      <StudioHomeCards />
      <UpcomingEvents />
      {largeText ? tiles : <Row align="stretch">{tiles}</Row>}
      <OpenTasks />
      <TrainingHomeCards />
      <HomeNews />
    </Page>
  );
}

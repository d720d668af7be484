import type { Team } from "@coach/domain";
import type { TeamStatus } from "@coach/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useParentsCalendar } from "@/hooks/sync/useParentsCalendar";
import { InviteCards } from "./InviteCards";
import { type LiveMembers, MembersCard } from "./MembersCard";
import { ParentsCalendarCard } from "./ParentsCalendarCard";

interface SharingCardsProps {
  team: Team;
  status: TeamStatus;
  server: string;
  members: LiveMembers;
}

/** Who has the team, and the ways to let others in. */
export function SharingCards({ team, status, server, members }: SharingCardsProps): ReactElement {
  const { t } = useTranslation();
  const calendar = useParentsCalendar(team.id, status.role);
  const isOwner = status.role === "owner";
  return (
    <>
      <InviteCards server={server} teamName={team.name} syncId={status.syncId} viewId={status.viewId} />
      <MembersCard
        teamId={team.id}
        members={members}
        isOwner={isOwner}
        onRemoved={() => calendar.offerNewAddress(t("sync.calendar.afterRemoval"))}
      />
      <ParentsCalendarCard calendar={calendar} server={server} teamName={team.name} isOwner={isOwner} />
    </>
  );
}

import type { Team } from "@coach/domain";
import { membersResponseSchema } from "@coach/domain/api";
import type { TeamStatus } from "@coach/sync";
import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { useLiveReply } from "@/hooks/sync/useLiveReply";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";
import { syncEngine } from "@/services/sync/engine";
import { requireAccount } from "@/services/sync/requireAccount";
import { membersPath } from "@/services/sync/teamAdmin";
import { useAppSelector } from "@/store/hooks";
import { selectServer } from "@/store/slices/sync";
import { GoneCard } from "./GoneCard";
import { MembershipCard } from "./MembershipCard";
import { RejectedEditsCard } from "./RejectedEditsCard";
import { ReplacedEditsCard } from "./ReplacedEditsCard";
import { SharingCards } from "./SharingCards";

const refresh = (): void => syncEngine().refresh();

export function SharedTeam({ team, status }: { team: Team; status: TeamStatus }): ReactElement {
  const { t } = useTranslation();
  const server = useAppSelector(selectServer);
  const { tone, icon, text } = useSyncSummary(team.id);
  const { problem, role, replaced, rejected } = status;
  const isMember = problem !== "signedOut" && problem !== "gone";
  const isAdmitted = isMember && problem !== "held";
  const members = useLiveReply(isAdmitted ? membersPath(team.id) : undefined, membersResponseSchema);
  // The owner may have made new IDs since this device last asked.
  useFocusEffect(refresh);

  const action =
    problem === "signedOut"
      ? { label: t("account.signIn"), onPress: requireAccount }
      : problem && { label: t("common.tryAgain"), onPress: refresh };
  return (
    <>
      <Banner tone={tone} icon={icon} text={text} action={action} />
      {problem === "held" && <Text color="secondary">{t("sync.problem.held")}</Text>}
      {status.heldMembers ? (
        <Text color="secondary">{t("sync.problem.heldMembers", { count: status.heldMembers })}</Text>
      ) : null}
      {problem === "gone" && <GoneCard teamId={team.id} role={role} />}
      {replaced.length > 0 && (
        <ReplacedEditsCard teamId={team.id} edits={replaced} members={members.reply?.members ?? []} />
      )}
      <RejectedEditsCard teamId={team.id} edits={rejected} />
      {isAdmitted && server && <SharingCards team={team} status={status} server={server} members={members} />}
      {isMember && <MembershipCard teamId={team.id} status={status} />}
    </>
  );
}

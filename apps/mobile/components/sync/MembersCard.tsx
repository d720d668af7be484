import type { Member } from "@coach/domain/api";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { LiveReply } from "@/hooks/sync/useLiveReply";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";
import { MemberActions } from "./MemberActions";
import { MemberRow } from "./MemberRow";

export type LiveMembers = LiveReply<{ members: Member[] }>;

interface MembersCardProps {
  teamId: string;
  members: LiveMembers;
  isOwner: boolean;
  onRemoved(): void;
}

export function MembersCard({ teamId, members, isOwner, onRemoved }: MembersCardProps): ReactElement {
  const { t } = useTranslation();
  const ownId = useAppSelector(selectUser)?.id;
  const { reply, reload } = members;
  const [openId, setOpenId] = useState<string>();
  const opened = reply?.members.find(({ userId }) => userId === openId);
  const close = (): void => setOpenId(undefined);

  return (
    <Card list>
      <SectionTitle
        title={t("sync.members.title")}
        aside={reply && t("sync.members.count", { count: reply.members.length })}
      />
      {reply?.members.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          isSelf={member.userId === ownId}
          onPress={isOwner && member.userId !== ownId ? () => setOpenId(member.userId) : undefined}
        />
      )) ?? (
        <Text variant="small" color="secondary" style={{ paddingVertical: 19 }}>
          {t("sync.members.unavailable")}
        </Text>
      )}
      {opened && (
        <Sheet title={opened.name} open onClose={close}>
          <MemberActions teamId={teamId} member={opened} onChanged={reload} onRemoved={onRemoved} close={close} />
        </Sheet>
      )}
    </Card>
  );
}

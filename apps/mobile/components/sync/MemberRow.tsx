import type { Member } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useLargeText } from "@/hooks/useLargeText";
import { Initials } from "./Initials";

interface MemberRowProps {
  member: Member;
  isSelf: boolean;
  onPress?(): void;
}

export function MemberRow({ member: { name, role, held }, isSelf, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const title = isSelf ? t("sync.members.you", { name }) : name;
  const standing = held ? t("sync.members.held") : t(`sync.roles.${role}`);
  // Large text needs the whole width for the name.
  if (useLargeText()) return <ListRow title={title} subtitle={standing} onPress={onPress} />;
  const tone = held ? "warning" : role === "owner" ? "accent" : "neutral";
  return (
    <ListRow
      leading={<Initials name={name} strong={isSelf} />}
      title={title}
      trailing={<Pill label={standing} tone={tone} icon={onPress && "create-outline"} />}
      onPress={onPress}
    />
  );
}

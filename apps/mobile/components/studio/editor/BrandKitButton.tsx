import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import type { Draft } from "@/hooks/studio/useDraft";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";

/** Leads to the kit that the graphic is drawn in, where the coach may change it. */
export function BrandKitButton({ draft, fill }: { draft: Draft; fill?: "none" }): ReactElement | null {
  const { t } = useTranslation();
  const { subject, source } = draft;
  const canEdit = useCanEdit();
  const isActive = useTeam().id === source.team.id;
  if (!subject?.ofClub && !(canEdit && isActive)) return null;
  return (
    <IconButton
      icon="shield-half-outline"
      fill={fill}
      label={t("studio.brand.title")}
      onPress={() => navigationRef.navigate("BrandKit", subject?.ofClub ? { scope: "club" } : undefined)}
    />
  );
}

import type { Team } from "@coach/domain";
import type { GraphicType } from "@coach/graphics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useDraft } from "@/hooks/studio/useDraft";
import type { Setting } from "@/services/studio/subjects";
import { BrandKitButton } from "./BrandKitButton";
import { Editor } from "./Editor";

/** The header card and the bottom margin. */
const SURROUNDINGS = 102;

interface SingleGraphicProps {
  team: Team;
  type: GraphicType;
  opened: Setting["opened"];
}

/** The Studio's editor as a screen of its own, for one type of graphic. */
export function SingleGraphic({ team, type, opened }: SingleGraphicProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(team, type, opened);
  return (
    <Editor draft={draft} surroundings={SURROUNDINGS} extra={<BrandKitButton draft={draft} fill="none" />}>
      {(page, editDetails) => (
        <Screen
          {...page}
          title={t(`graphics.types.${type}`)}
          actions={
            editDetails && <IconButton icon="create-outline" label={t("studio.details.title")} onPress={editDetails} />
          }
        />
      )}
    </Editor>
  );
}

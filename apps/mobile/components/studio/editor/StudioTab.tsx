import type { Team } from "@coach/domain";
import type { GraphicType } from "@coach/graphics";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { TabScreen } from "@/components/ui/TabScreen";
import { useDraft } from "@/hooks/studio/useDraft";
import { useSource } from "@/hooks/studio/useSource";
import { useLargeText } from "@/hooks/useLargeText";
import { openingType } from "@/services/studio/subjects";
import { BrandKitButton } from "./BrandKitButton";
import { Editor } from "./Editor";
import { TypeChips } from "./TypeChips";

/** The title, the chips and the tab bar. */
const SURROUNDINGS = 206;

export function StudioTab({ team, eventId }: { team: Team; eventId?: string }): ReactElement {
  const { t } = useTranslation();
  const source = useSource(team);
  const [type, setType] = useState<GraphicType>(() => openingType(source, eventId));
  const draft = useDraft(team, type, { eventId });
  const largeText = useLargeText();
  const details = { icon: "create-outline", label: t("studio.details.title") } as const;
  return (
    <Editor draft={draft} surroundings={SURROUNDINGS}>
      {({ children, footer }, editDetails) => (
        <TabScreen
          title={t("common.tabs.Studio")}
          footer={footer}
          actions={
            <>
              <BrandKitButton draft={draft} />
              {editDetails &&
                (largeText ? (
                  <IconButton {...details} onPress={editDetails} />
                ) : (
                  <Button size="small" variant="neutral" {...details} onPress={editDetails} />
                ))}
            </>
          }
        >
          <TypeChips value={type} onChange={setType} />
          {children}
        </TabScreen>
      )}
    </Editor>
  );
}

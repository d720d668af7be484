import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import type { PageProps } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Draft } from "@/hooks/studio/useDraft";
import { useEngine } from "@/hooks/studio/useEngine";
import { useProof } from "@/hooks/studio/useProof";
import { ConsentQuestion } from "./ConsentQuestion";
import { DetailsSheet } from "./DetailsSheet";
import { MissingFact } from "./MissingFact";
import { Pager } from "./Pager";
import { PhotoTools } from "./PhotoTools";
import { Preview } from "./Preview";
import { PublishBar } from "./PublishBar";
import { SubjectPicker } from "./SubjectPicker";
import { TemplateStrip } from "./TemplateStrip";

const FORMAT_ICONS = {
  post: "tablet-portrait-outline",
  square: "square-outline",
  story: "phone-portrait-outline",
} as const;
const FORMATS = Object.keys(FORMAT_ICONS) as (keyof typeof FORMAT_ICONS)[];
/** What the editor's own controls take of the window's height. */
const CONTROLS_HEIGHT = 300;
const LEAST_PREVIEW_HEIGHT = 240;

interface EditorProps {
  draft: Draft;
  /** What the screen around it takes of the window's height. */
  surroundings: number;
  /** Puts it in a screen, which offers `editDetails` in its header whenever there is a picture. */
  children(page: PageProps, editDetails?: () => void): ReactNode;
}

export function Editor({ draft, surroundings, children: frame }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { engine, failed, retry } = useEngine();
  const proof = useProof(engine, draft);
  const [tool, setTool] = useState<"details" | "photo">();
  const room = useWindowDimensions().height - insets.top - insets.bottom - surroundings - CONTROLS_HEIGHT;
  const height = Math.max(LEAST_PREVIEW_HEIGHT, room);
  const cropping = tool === "photo" && proof?.graphic.photo !== undefined;
  const closeTool = (): void => setTool(undefined);

  const editPhoto = async (): Promise<void> => {
    if (proof?.graphic.photo || (await draft.addPhoto())) setTool("photo");
  };

  const picture = (): ReactElement => {
    if (draft.content === "consent") return <ConsentQuestion draft={draft} />;
    if (typeof draft.content === "string") return <MissingFact missing={draft.content} draft={draft} />;
    if (proof) return <Preview proof={proof} draft={draft} height={height} cropping={cropping} />;
    if (!failed) return <Skeleton height={height} />;
    const action = { label: t("common.tryAgain"), onPress: retry };
    return <EmptyState icon="cloud-offline-outline" title={t("studio.loadFailed")} action={action} />;
  };

  const body = (
    <>
      <Card style={{ padding: 6, paddingBottom: 10, gap: 2 }}>
        <Row gap={0}>
          <SubjectPicker draft={draft} />
          {proof && !cropping && (
            <IconButton
              icon={proof.graphic.photo ? "crop-outline" : "image-outline"}
              fill="none"
              label={t(proof.graphic.photo ? "studio.photo.adjust" : "studio.photo.add")}
              onPress={editPhoto}
            />
          )}
        </Row>
        {picture()}
        {proof && proof.pages > 1 && (
          <Pager page={proof.graphic.page ?? 0} pages={proof.pages} onChange={(page) => draft.change({ page })} />
        )}
      </Card>
      {cropping && <PhotoTools draft={draft} onDone={closeTool} />}
      {proof && !cropping && (
        <>
          <Segmented
            label={t("studio.format")}
            options={FORMATS.map((value) => ({
              value,
              label: t(`studio.formats.${value}`),
              icon: FORMAT_ICONS[value],
            }))}
            value={proof.graphic.format}
            onChange={proof.chooseFormat}
          />
          <TemplateStrip proof={proof} />
        </>
      )}
    </>
  );
  const footer = proof && <PublishBar proof={proof} onPublished={() => draft.change({ published: true })} />;
  return (
    <>
      {frame({ children: body, footer }, proof && (() => setTool("details")))}
      {proof && tool === "details" && <DetailsSheet draft={draft} proof={proof} onClose={closeTool} />}
    </>
  );
}

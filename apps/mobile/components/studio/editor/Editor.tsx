import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import type { PageProps } from "@/components/ui/Page";
import { Row } from "@/components/ui/Row";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Draft } from "@/hooks/studio/useDraft";
import { useEngine } from "@/hooks/studio/useEngine";
import { useProof } from "@/hooks/studio/useProof";
import { useLargeText } from "@/hooks/useLargeText";
import { ConsentQuestion } from "./ConsentQuestion";
import { DetailsSheet } from "./DetailsSheet";
import { FormatPicker, RAIL_WIDTH } from "./FormatPicker";
import { MissingFact } from "./MissingFact";
import { Pager } from "./Pager";
import { PhotoTools } from "./PhotoTools";
import { Preview } from "./Preview";
import { PublishBar } from "./PublishBar";
import { SubjectPicker } from "./SubjectPicker";
import { TemplateStrip } from "./TemplateStrip";

/** What the editor's own controls take of the window's height, and what the formats and the pager do. */
const CONTROLS_HEIGHT = 246;
const FORMATS_HEIGHT = 54;
const PAGER_HEIGHT = 46;
/** With less, or with large text, the formats stand beside the preview, so that the templates stay in sight. */
const ROOMY_PREVIEW_HEIGHT = 280;
const LEAST_PREVIEW_HEIGHT = 160;

interface EditorProps {
  draft: Draft;
  /** What the screen around it takes of the window's height. */
  surroundings: number;
  /** A button for which the header has no room. */
  extra?: ReactNode;
  /** Puts it in a screen, which offers `editDetails` in its header whenever there is a picture. */
  children(page: PageProps, editDetails?: () => void): ReactNode;
}

export function Editor({ draft, surroundings, extra, children: frame }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { engine, failed, retry } = useEngine();
  const proof = useProof(engine, draft);
  const [tool, setTool] = useState<"details" | "photo">();
  const room = useWindowDimensions().height - insets.top - insets.bottom - surroundings - CONTROLS_HEIGHT;
  const short = useLargeText() || room - FORMATS_HEIGHT < ROOMY_PREVIEW_HEIGHT;
  const paged = proof !== undefined && proof.pages > 1;
  const height = Math.max(LEAST_PREVIEW_HEIGHT, room - (short ? 0 : FORMATS_HEIGHT) - (paged ? PAGER_HEIGHT : 0));
  const cropping = tool === "photo" && proof?.graphic.photo !== undefined;
  const rail = short && !cropping;
  const closeTool = (): void => setTool(undefined);

  const editPhoto = async (): Promise<void> => {
    if (proof?.graphic.photo || (await draft.addPhoto())) setTool("photo");
  };

  const picture = (): ReactElement => {
    if (draft.content === "consent") return <ConsentQuestion draft={draft} />;
    if (typeof draft.content === "string") return <MissingFact missing={draft.content} draft={draft} />;
    if (proof) {
      return (
        <Row gap={0}>
          {rail && <FormatPicker rail proof={proof} />}
          <View style={{ flex: 1, paddingRight: rail ? RAIL_WIDTH : 0 }}>
            <Preview {...{ proof, draft, height, cropping }} beside={rail ? 2 * RAIL_WIDTH : 0} />
          </View>
        </Row>
      );
    }
    if (!failed) return <Skeleton height={height} />;
    const action = { label: t("common.tryAgain"), onPress: retry };
    return <EmptyState icon="cloud-offline-outline" title={t("studio.loadFailed")} action={action} />;
  };

  const body = (
    <>
      <Card style={{ padding: 6, paddingBottom: 10, gap: 2 }}>
        <Row gap={0} style={{ justifyContent: "flex-end" }}>
          <SubjectPicker draft={draft} />
          {extra}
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
        {paged && (
          <Pager
            page={proof.graphic.page ?? 0}
            pages={proof.pages}
            onChange={(page) => draft.change({ page, published: draft.published })}
          />
        )}
      </Card>
      {cropping && <PhotoTools draft={draft} travel={proof.drawing.photoTravel} hint={!short} onDone={closeTool} />}
      {proof && !cropping && (
        <>
          {!short && <FormatPicker proof={proof} />}
          <TemplateStrip proof={proof} />
        </>
      )}
    </>
  );
  const footer = proof && <PublishBar proof={proof} onPublished={(page) => draft.change({ published: true, page })} />;
  return (
    <>
      {frame({ children: body, footer }, proof && (() => setTool("details")))}
      {proof && tool === "details" && <DetailsSheet draft={draft} proof={proof} onClose={closeTool} />}
    </>
  );
}

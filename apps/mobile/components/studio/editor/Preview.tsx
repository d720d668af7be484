import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import type { Draft } from "@/hooks/studio/useDraft";
import { usePhotoGesture } from "@/hooks/studio/usePhotoGesture";
import type { Proof } from "@/hooks/studio/useProof";
import { FramedGraphic, scaleToFit } from "../FramedGraphic";

const CARD_EDGE = 10;
/** A sheet's title and margins. */
const SHEET_SURROUNDINGS = 140;

interface PreviewProps {
  proof: Proof;
  draft: Draft;
  height: number;
  /** What controls beside it take of the card's width. */
  beside: number;
  /** Dragging moves the photo, and not the page. */
  cropping: boolean;
}

/** A tap shows it as large as the screen allows. */
export function Preview({ proof: { drawing }, draft, height, beside, cropping }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [enlarged, setEnlarged] = useState(false);
  const column = Math.min(window.width, layout.column) - 2 * layout.gutter;
  const scale = scaleToFit(drawing, column - 2 * CARD_EDGE - beside, height);
  const gesture = usePhotoGesture(cropping, {
    crop: draft.crop,
    travel: drawing.photoTravel,
    scale,
    onChange: (crop) => draft.change({ crop }),
  });
  const words = [...new Set(drawing.texts.map(({ text }) => text))].join(", ");
  const tallest = window.height - insets.top - insets.bottom - SHEET_SURROUNDINGS;
  return (
    <View style={{ height, alignItems: "center", justifyContent: "center" }}>
      <GestureDetector gesture={gesture} touchAction={cropping ? "none" : "auto"}>
        <View collapsable={false}>
          <FramedGraphic drawing={drawing} scale={scale} label={t("studio.preview", { words })} />
          {!cropping && (
            <Touchable
              aria-label={t("studio.enlarge")}
              style={StyleSheet.absoluteFill}
              onPress={() => setEnlarged(true)}
            />
          )}
        </View>
      </GestureDetector>
      <Sheet title={t(`graphics.types.${draft.type}`)} open={enlarged} onClose={() => setEnlarged(false)}>
        <FramedGraphic drawing={drawing} scale={scaleToFit(drawing, column, tallest)} />
      </Sheet>
    </View>
  );
}

import type { Drawing } from "@coach/graphics";
import { useMemo, useRef } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type Crop, withinBounds } from "@/services/studio/photos";

interface PhotoFrame {
  crop: Crop;
  travel: Drawing["photoTravel"];
  /** The picture's pixels to one point of the preview. */
  scale: number;
  onChange(crop: Crop): void;
}

/** One finger moves the photo, and two zoom it. */
export function usePhotoGesture(enabled: boolean, frame: PhotoFrame): ComposedGesture {
  const latest = useRef(frame);
  latest.current = frame;
  return useMemo(() => {
    // Several moves can arrive before the next render, so each builds on the last.
    const apply = (changed: Partial<Crop>): void => {
      const crop = withinBounds({ ...latest.current.crop, ...changed });
      latest.current = { ...latest.current, crop };
      latest.current.onChange(crop);
    };
    const move = Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .minDistance(2)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // A pan follows one of two fingers, and would pull the photo aside during a pinch.
        if (numberOfPointers > 1) return;
        const { crop, travel, scale } = latest.current;
        const share = (points: number, pixels = 0): number => (pixels < 1 ? 0 : (points * scale) / pixels);
        apply({ offsetX: crop.offsetX + share(changeX, travel?.x), offsetY: crop.offsetY + share(changeY, travel?.y) });
      });
    const zoom = Gesture.Pinch()
      .enabled(enabled)
      .runOnJS(true)
      .onChange(({ scaleChange }) => apply({ zoom: latest.current.crop.zoom * scaleChange }));
    return Gesture.Simultaneous(move, zoom);
  }, [enabled]);
}

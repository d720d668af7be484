import { useEffect, useState } from "react";
import { onMediaSaved } from "@/services/media";
import { mediaFiles } from "@/services/mediaFiles";

/** Where an image view finds a stored picture. Nothing while it is not on this device yet. */
export function useMediaSource(mediaUri: string | undefined): string | undefined {
  const [found, setFound] = useState<{ mediaUri: string; source?: string }>();
  useEffect(() => {
    if (!mediaUri) return;
    const look = (): void => void mediaFiles.source(mediaUri).then((source) => setFound({ mediaUri, source }));
    look();
    return onMediaSaved((saved) => saved === mediaUri && look());
  }, [mediaUri]);
  return found?.mediaUri === mediaUri ? found?.source : undefined;
}

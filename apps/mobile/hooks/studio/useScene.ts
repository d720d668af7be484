import { useEffect, useState } from "react";
import { onMediaSaved } from "@/services/media";
import type { Content } from "@/services/studio/facts";
import { type Scene, sceneOf } from "@/services/studio/scene";

/** Changes only when the content reads differently or one of its pictures arrives, so that nothing is redrawn in vain. */
export function useScene(content: Content | undefined): Scene | undefined {
  const [scene, setScene] = useState<Scene>();
  const json = content && JSON.stringify(content);
  useEffect(() => {
    if (!json) return setScene(undefined);
    let wanted = true;
    const resolve = (): void => void sceneOf(JSON.parse(json)).then((found) => wanted && setScene(found));
    const stop = onMediaSaved((mediaUri) => json.includes(mediaUri) && resolve());
    resolve();
    return () => {
      wanted = false;
      stop();
    };
  }, [json]);
  return json ? scene : undefined;
}

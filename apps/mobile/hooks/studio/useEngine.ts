import { useCallback, useEffect, useState } from "react";
import { type Engine, loadEngine, loadedEngine } from "@/services/studio/engine";

export function useEngine(): { engine?: Engine; failed: boolean; retry(): void } {
  const [engine, setEngine] = useState(loadedEngine);
  const [failed, setFailed] = useState(false);
  const retry = useCallback(() => {
    setFailed(false);
    loadEngine().then(setEngine, () => setFailed(true));
  }, []);
  useEffect(retry, [retry]);
  return { engine, failed, retry };
}

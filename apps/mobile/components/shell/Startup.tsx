import { NewerFormatError } from "@coach/sync";
import Ionicons from "@expo/vector-icons/Ionicons";
import OutfitRegular from "@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf";
import OutfitSemiBold from "@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf";
import OutfitBold from "@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf";
import { reloadAppAsync } from "expo";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { fonts } from "@/constants/theme";
import { i18n } from "@/lib/i18n";
import { eraseSharedCopies } from "@/services/files";
import { claimDatabase, type PageObstacle, watchForUpdates } from "@/services/page";
import { showToast } from "@/services/toast";
import { startSettings, startStore } from "@/store/start";
import { Notice } from "./Notice";

type Phase = "loading" | "ready" | "newerFormat" | "failed" | PageObstacle;

void preventAutoHideAsync();

async function start(onObstacle: (obstacle: PageObstacle) => void): Promise<Phase> {
  // Text falls back to the system's face, so a font that fails must not stop the app.
  const fontsLoaded = loadAsync({
    [fonts.regular]: OutfitRegular,
    [fonts.medium]: OutfitSemiBold,
    [fonts.bold]: OutfitBold,
    ...Ionicons.font,
  }).catch(() => {});
  try {
    await startSettings();
    await claimDatabase(onObstacle);
    await Promise.all([startStore(), fontsLoaded]);
    return "ready";
  } catch (error) {
    return error instanceof NewerFormatError ? "newerFormat" : "failed";
  } finally {
    watchForUpdates((apply) =>
      showToast(i18n.t("common.update.ready"), { action: { label: i18n.t("common.update.apply"), onPress: apply } }),
    );
  }
}

let started: Promise<Phase> | undefined;

/** Shows its children once the fonts and the coach's data are loaded, or says what stands in the way. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<Phase>("loading");
  useEffect(() => {
    started ??= start(setPhase);
    void started.then(setPhase).then(hideAsync).then(eraseSharedCopies);
  }, []);

  if (phase === "loading") return null;
  if (phase === "ready") return children;
  return (
    <Notice
      icon="alert-circle-outline"
      title={t(`common.start.${phase}.title`)}
      message={t(`common.start.${phase}.message`)}
      action={phase === "failed" ? { label: t("common.tryAgain"), onPress: () => void reloadAppAsync() } : undefined}
    />
  );
}

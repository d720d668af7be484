import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { goHome } from "@/navigation/actions";
import { Notice } from "./Notice";

/** Keeps a crash to its own screen, and offers the way back. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      onReset={goHome}
      fallbackRender={({ resetErrorBoundary }) => (
        <Notice
          icon="bandage-outline"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.crash.home"), onPress: resetErrorBoundary }}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

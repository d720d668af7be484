import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { Proof } from "@/hooks/studio/useProof";
import { navigationRef } from "@/navigation/actions";
import { saveGraphic, shareGraphic } from "@/services/studio/publish";

interface PublishBarProps {
  proof: Proof;
  /** With the page to show next: a share sheet takes one picture, so the following one is put ready. */
  onPublished(page: number): void;
}

export function PublishBar({ proof, onPublished }: PublishBarProps): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const { engine, graphic, caption, pages, locked } = proof;
  if (locked) {
    const unlock = (): void => navigationRef.navigate("Subscription");
    return <Button size="large" icon="sparkles" label={t("studio.unlock")} onPress={unlock} />;
  }

  const { page = 0 } = graphic;
  const publish = async (work: () => Promise<boolean>, nextPage = page): Promise<void> => {
    setBusy(true);
    if (await work()) onPublished(nextPage);
    setBusy(false);
  };
  return (
    <Row>
      <IconButton
        icon="download-outline"
        size={56}
        label={t("studio.save", { count: pages })}
        disabled={busy}
        onPress={() => publish(() => saveGraphic(engine, graphic))}
      />
      <Button
        grow
        size="large"
        icon="share-outline"
        label={pages > 1 ? t("studio.pages.share", { page: page + 1 }) : t("studio.share")}
        busy={busy}
        onPress={() => publish(() => shareGraphic(engine, graphic, caption), Math.min(page + 1, pages - 1))}
      />
    </Row>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type PictureKind, pickPicture } from "@/services/pictures";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface PictureFieldProps {
  /** What the button says, such as "Choose a crest". */
  label: string;
  kind: PictureKind;
  value: string | undefined;
  onChange(mediaUri: string | undefined): void;
  preview: ReactNode;
  /** Runs first, and the picker opens only if it gives true. */
  ask?(): Promise<boolean>;
}

export function PictureField({ label, kind, value, onChange, preview, ask }: PictureFieldProps): ReactElement {
  const { t } = useTranslation();
  const pick = async (): Promise<void> => {
    if (ask && !(await ask())) return;
    const picture = await pickPicture(kind);
    if (picture) onChange(picture.mediaUri);
  };
  return (
    <Row>
      {preview}
      <Button label={label} icon="image-outline" variant="soft" grow onPress={pick} />
      {value && (
        <IconButton icon="trash-outline" label={t("common.removePicture")} onPress={() => onChange(undefined)} />
      )}
    </Row>
  );
}

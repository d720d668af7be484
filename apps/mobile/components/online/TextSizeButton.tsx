import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { useTextSize } from "@/hooks/online/useTextSize";

export function TextSizeButton(): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useTextSize();
  const [open, setOpen] = useState(false);
  const label = t("reading.textSize");
  return (
    <>
      <IconButton icon="text" label={label} onPress={() => setOpen(true)} />
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <Stepper hideLabel label={label} value={size} onChange={setSize} min={13} max={27} step={2} />
      </Sheet>
    </>
  );
}

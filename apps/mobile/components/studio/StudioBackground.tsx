import type { ReactElement } from "react";
import { BirthdayReminders } from "./BirthdayReminders";
import { CaptureStage } from "./CaptureStage";

export function StudioBackground(): ReactElement {
  return (
    <>
      <BirthdayReminders />
      <CaptureStage />
    </>
  );
}

import { type ReactElement, useEffect } from "react";
import { warmUpEngine } from "@/services/studio/warmUp";
import { BirthdayReminders } from "./BirthdayReminders";
import { CaptureStage } from "./CaptureStage";

export function StudioBackground(): ReactElement {
  useEffect(warmUpEngine, []);
  return (
    <>
      <BirthdayReminders />
      <CaptureStage />
    </>
  );
}

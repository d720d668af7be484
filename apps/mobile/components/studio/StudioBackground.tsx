import { type ReactElement, useEffect } from "react";
import { useReminderTaps } from "@/hooks/studio/useReminderTaps";
import { warmUpEngine } from "@/services/studio/warmUp";
import { BirthdayReminders } from "./BirthdayReminders";
import { CaptureStage } from "./CaptureStage";

export function StudioBackground(): ReactElement {
  useEffect(warmUpEngine, []);
  useReminderTaps();
  return (
    <>
      <BirthdayReminders />
      <CaptureStage />
    </>
  );
}

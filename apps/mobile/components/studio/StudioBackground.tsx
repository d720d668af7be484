import { type ReactElement, useEffect } from "react";
import { forgetDraftsWithTeams } from "@/services/studio/drafts";
import { warmUpEngine } from "@/services/studio/warmUp";
import { BirthdayReminders } from "./BirthdayReminders";
import { CaptureStage } from "./CaptureStage";

export function StudioBackground(): ReactElement {
  useEffect(warmUpEngine, []);
  useEffect(forgetDraftsWithTeams, []);
  return (
    <>
      <BirthdayReminders />
      <CaptureStage />
    </>
  );
}

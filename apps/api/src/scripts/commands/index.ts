import { backup } from "./backup";
import type { Command } from "./command";
import { loadFixtures } from "./loadFixtures";
import { dismissReports, removeDrill, reports } from "./moderation";
import { removeFixtures } from "./removeFixtures";
import { resetPassword } from "./resetPassword";
import { restore } from "./restore";
import { scorePredictions } from "./scorePredictions";

export const COMMANDS: Command[] = [
  backup,
  restore,
  resetPassword,
  loadFixtures,
  removeFixtures,
  scorePredictions,
  reports,
  removeDrill,
  dismissReports,
];

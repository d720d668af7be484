import { backup } from "./backup";
import type { Command } from "./command";
import { loadFixtures } from "./loadFixtures";
import { removeFixtures } from "./removeFixtures";
import { resetPassword } from "./resetPassword";
import { restore } from "./restore";
import { scorePredictions } from "./scorePredictions";

export const COMMANDS: Command[] = [backup, restore, resetPassword, loadFixtures, removeFixtures, scorePredictions];

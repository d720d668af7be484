import { backup } from "./backup";
import type { Command } from "./command";
import { resetPassword } from "./resetPassword";
import { restore } from "./restore";

export const COMMANDS: Command[] = [backup, restore, resetPassword];

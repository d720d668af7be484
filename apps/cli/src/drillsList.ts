import { builtinDrills, digestOfExercises } from "@coach/content/drills";

// A reader such as `head` may close the pipe early, which is no failure.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

const drills = process.argv.includes("--digest") ? digestOfExercises() : builtinDrills();
const lines = drills.map((drill) => JSON.stringify(drill));
process.stdout.write(`[\n${lines.join(",\n")}\n]\n`);

/** A pitch is green in every theme and on paper, so its colours are its own. */
export const PALETTE = {
  grass: "#1E6B33",
  mownGrass: "#23773A",
  chalk: "#FFFFFF",
  ink: "#0C0A09",
  cone: "#FFA62B",
  zone: "#FFE45C",
  pass: "#FFFFFF",
  run: "#D6FF8A",
  dribble: "#FFFFFF",
  shot: "#FFD43B",
  line: "#FFFFFF",
  us: "#9EF700",
  them: "#FF6B6B",
  neutral: "#6FD3FF",
  keeper: "#FFD43B",
  coach: "#E9ECEF",
};

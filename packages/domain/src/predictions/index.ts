export { backtest } from "./backtest";
export { headToHead } from "./headToHead";
export { fitModel, MODEL_MEMORY_DAYS } from "./model";
export type { PlayedMatch } from "./playedMatch";

export { openFile, openText } from "./files/openFile";
export { planSchedule } from "./plan/planSchedule";
export { planSquad } from "./plan/planSquad";
export { correctSeries } from "./schedule/correctSeries";
export { readSchedule, scheduleColumns } from "./schedule/readSchedule";
export { readSquad, squadColumns } from "./squad/readSquad";

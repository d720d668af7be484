import type { Designs } from "../designs";
import { calledOff } from "./announcement/calledOff";
import { countdown } from "./announcement/countdown";
import { poster } from "./announcement/poster";
import { tournament } from "./announcement/tournament";
import { tunnel } from "./announcement/tunnel";
import { versus } from "./announcement/versus";
import { candlelight } from "./birthday/cake";
import { fireworks } from "./birthday/fireworks";
import { birthdayShirt } from "./birthday/shirt";
import { spotlight } from "./birthday/spotlight";
import { billing } from "./lineup/billing";
import { dressingRoom } from "./lineup/dressingRoom";
import { formation } from "./lineup/formation";
import { rollCall } from "./lineup/rollCall";
import { gauges } from "./playerCard/gauges";
import { hero } from "./playerCard/hero";
import { radar } from "./playerCard/radar";
import { shield } from "./playerCard/shield";
import { banners } from "./result/banners";
import { bigScoreResult } from "./result/bigScore";
import { teamSpirit } from "./result/teamSpirit";
import { verdict } from "./result/verdict";
import { tiles } from "./schedule/tiles";
import { timeline } from "./schedule/timeline";
import { topMatch } from "./schedule/topMatch";
import { weekend } from "./schedule/weekend";
import { clock } from "./score/clock";
import { net } from "./score/net";
import { roar } from "./score/roar";
import { scoreboard } from "./score/scoreboard";

export const floodlight: Designs = {
  announcement: { poster, versus, countdown, tunnel },
  cancellation: { calledOff },
  tournament: { tournament },
  lineup: { formation, rollCall, dressingRoom, billing },
  score: { scoreboard, roar, clock, net },
  result: { bigScore: bigScoreResult, verdict, banners },
  noScore: { teamSpirit },
  birthday: { spotlight, shirt: birthdayShirt, fireworks, cake: candlelight },
  playerCard: { shield, radar, hero, gauges },
  schedule: { weekend, tiles, timeline, topMatch },
};

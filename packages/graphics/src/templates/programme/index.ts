import type { Designs } from "../designs";
import { calendar } from "./announcement/calendar";
import { calledOff } from "./announcement/calledOff";
import { cover } from "./announcement/cover";
import { pennants } from "./announcement/pennant";
import { playbill } from "./announcement/playbill";
import { tournament } from "./announcement/tournament";
import { teaParty } from "./birthday/cake";
import { cameo } from "./birthday/laurel";
import { rosette } from "./birthday/rosette";
import { stamp } from "./birthday/stamp";
import { formation } from "./lineup/formation";
import { rollCall } from "./lineup/rollCall";
import { teamPhoto } from "./lineup/teamPhoto";
import { teamSheet } from "./lineup/teamSheet";
import { pass } from "./playerCard/pass";
import { archPortrait } from "./playerCard/portrait";
import { radar } from "./playerCard/radar";
import { collectorCard } from "./playerCard/sticker";
import { frontPage } from "./result/frontPage";
import { honours } from "./result/laurel";
import { teamSpirit } from "./result/teamSpirit";
import { timeline } from "./result/timeline";
import { almanac } from "./schedule/calendar";
import { fixtureCard } from "./schedule/fixtureCard";
import { billOfFare } from "./schedule/playbill";
import { weekend } from "./schedule/weekend";
import { clock } from "./score/clock";
import { net } from "./score/net";
import { scoreboard } from "./score/scoreboard";
import { telegram } from "./score/telegram";

export const programme: Designs = {
  announcement: { cover, playbill, calendar, pennant: pennants },
  cancellation: { calledOff },
  tournament: { tournament },
  lineup: { rollCall, formation, teamPhoto, teamSheet },
  score: { telegram, clock, scoreboard, net },
  result: { timeline, frontPage, laurel: honours },
  noScore: { teamSpirit },
  birthday: { laurel: cameo, cake: teaParty, stamp, rosette },
  playerCard: { portrait: archPortrait, pass, radar, sticker: collectorCard },
  schedule: { weekend, fixtureCard, calendar: almanac, playbill: billOfFare },
};

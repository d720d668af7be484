import type { Designs } from "../designs";
import { calledOff } from "./announcement/calledOff";
import { clash } from "./announcement/clash";
import { poster } from "./announcement/poster";
import { scarves } from "./announcement/scarves";
import { ticket } from "./announcement/ticket";
import { tournament } from "./announcement/tournament";
import { balloons } from "./birthday/balloons";
import { party } from "./birthday/party";
import { birthdayShirt } from "./birthday/shirt";
import { snapshot } from "./birthday/snapshot";
import { lineBands } from "./lineup/bands";
import { formation } from "./lineup/formation";
import { stickers } from "./lineup/stickers";
import { teamSheet } from "./lineup/teamSheet";
import { hero } from "./playerCard/hero";
import { pennant } from "./playerCard/pennant";
import { albumSticker } from "./playerCard/sticker";
import { trump } from "./playerCard/trump";
import { bigScore } from "./result/bigScore";
import { curve } from "./result/curve";
import { teamSpirit } from "./result/teamSpirit";
import { verdict } from "./result/verdict";
import { scheduleBands } from "./schedule/bands";
import { sidebar } from "./schedule/sidebar";
import { tickets } from "./schedule/ticket";
import { tiles } from "./schedule/tiles";
import { scoreBands } from "./score/bands";
import { halves } from "./score/halves";
import { roar } from "./score/roar";
import { scoreboard } from "./score/scoreboard";

export const terrace: Designs = {
  announcement: { poster, clash, ticket, scarves },
  cancellation: { calledOff },
  tournament: { tournament },
  lineup: { teamSheet, formation, stickers, bands: lineBands },
  score: { roar, scoreboard, halves, bands: scoreBands },
  result: { bigScore, verdict, curve },
  noScore: { teamSpirit },
  birthday: { party, shirt: birthdayShirt, balloons, snapshot },
  playerCard: { trump, sticker: albumSticker, hero, pennant },
  schedule: { bands: scheduleBands, ticket: tickets, tiles, sidebar },
};

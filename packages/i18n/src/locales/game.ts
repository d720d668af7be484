import { defineMessages } from "../defineMessages";

export const game = defineMessages({
  en: {
    title: "Table football",
    table: "The table. Touch left or right to move your rods.",
    play: "Play",
    pause: "Pause",
    again: "Play again",
    score: "You {{coach}} – {{computer}} Computer",
    best: "Best result: {{coach}}–{{computer}}",
    rules: "First to five wins",
    coach: "You win!",
    computer: "The computer wins.",
  },
  de: {
    title: "Tischfußball",
    table: "Der Tisch. Tippe links oder rechts, um deine Stangen zu bewegen.",
    play: "Spielen",
    pause: "Pause",
    again: "Noch einmal",
    score: "Du {{coach}} : {{computer}} Computer",
    best: "Bestes Ergebnis: {{coach}}:{{computer}}",
    rules: "Wer zuerst fünf Tore hat, gewinnt",
    coach: "Du gewinnst!",
    computer: "Der Computer gewinnt.",
  },
  punk: { en: { computer: "Beaten by a phone. Laps." }, de: { computer: "Gegen ein Handy verloren. Strafrunde." } },
});

import { defineMessages } from "../defineMessages";

export const game = defineMessages({
  en: {
    title: "Table football",
    table: "The table",
    hint: "You are yellow. Slide your thumb left and right.",
    play: "Play",
    pause: "Pause",
    resume: "Resume",
    again: "Play again",
    score: "You {{coach}} – {{computer}} Computer",
    best: "Best result: {{coach}}–{{computer}}",
    rules: "First to five wins",
    coach: "You win!",
    computer: "The computer wins.",
  },
  de: {
    title: "Tischfußball",
    table: "Der Tisch",
    hint: "Du bist Gelb. Wisch nach links und rechts.",
    play: "Spielen",
    pause: "Pause",
    resume: "Weiter",
    again: "Noch einmal",
    score: "Du {{coach}} : {{computer}} Computer",
    best: "Bestes Ergebnis: {{coach}}:{{computer}}",
    rules: "Wer zuerst fünf Tore hat, gewinnt",
    coach: "Du gewinnst!",
    computer: "Der Computer gewinnt.",
  },
  punk: {
    en: { coach: "You beat a phone. Frame it.", computer: "Beaten by a phone. Laps." },
    de: { coach: "Ein Handy besiegt. Rahm es dir ein.", computer: "Gegen ein Handy verloren. Strafrunde." },
  },
});

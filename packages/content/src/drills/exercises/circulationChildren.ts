import type { Exercise } from "../exercise";

export const CIRCULATION_CHILDREN: Exercise[] = [
  {
    id: "extra-friend",
    role: "main",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 15, 25],
    title: ["The extra friend", "Der Extra-Freund"],
    setUp: [
      "One 20 × 15 m pitch with a mini goal at each end for every 4 to 7 players. Play 2 v 2 or 3 v 3 with one joker in a bib; with four, play 1 v 1 with two jokers, and with six, 2 v 2 with two.",
      "Pro 4 bis 7 Spieler ein Feld von 20 × 15 m mit zwei Minitoren. 2 gegen 2 oder 3 gegen 3 mit einem Joker im Leibchen; zu viert 1 gegen 1, zu sechst 2 gegen 2 mit je zwei Jokern.",
    ],
    rules: [
      "Jokers always help the side with the ball but cannot score. A goal is worth one point, or two if a joker touched the ball in that attack. Dribble in after outs, and change jokers every 3 minutes.",
      "Joker helfen immer dem Team am Ball, dürfen aber nicht treffen. Ein Tor zählt einfach, nach Ballkontakt eines Jokers im selben Angriff doppelt. Bei Aus eindribbeln, die Joker alle 3 Minuten wechseln.",
    ],
    coaching: [
      "Ask: who is free? Step out from behind the opponent so that the ball can see you. Spread out as soon as your team has it.",
      "Frag: Wer ist frei? Aus dem Deckungsschatten lösen, damit der Ball dich sehen kann. Bei Ballbesitz sofort das Feld groß machen.",
    ],
    diagram:
      "grid; area 8,10 92,90; mini 6,50 94,50; us 26,62* 66,74; them 42,60 74,54; neutral 48,24; pass 26,62 48,24 62,70",
    progressions: [
      {
        en: [
          "Friend on the line",
          "Jokers work along the touchlines, where nobody may tackle them. Play out to one and run for the return.",
        ],
        de: [
          "Freund an der Linie",
          "Die Joker bewegen sich an den Seitenlinien und dürfen dort nicht angegriffen werden. Nach außen spielen und für den Rückpass freilaufen.",
        ],
        redraw: "-neutral pass; zone 12,2 88,16; neutral 48,9; pass 26,62 48,9 64,38; run 26,62 40,42 60,42",
      },
      {
        en: [
          "Friend at the back",
          "Jokers must stay behind the ball. When the way forward is shut, turn, pass back and attack down the other side.",
        ],
        de: [
          "Freund im Rücken",
          "Die Joker müssen hinter dem Ball bleiben. Ist der Weg nach vorn zu, aufdrehen, zurückspielen und über die andere Seite angreifen.",
        ],
        redraw: "-us them neutral pass; us 54,76* 58,22; them 68,72 72,44; neutral 26,48; pass 54,76 26,48 58,22",
      },
      {
        en: [
          "Swap the bib",
          "Jokers carry the bib in a hand. Whoever passes to a joker runs over, takes the bib and becomes joker; the receiver joins that team and may score.",
        ],
        de: [
          "Leibchentausch",
          "Joker tragen das Leibchen in der Hand. Wer einen Joker anspielt, holt sich das Leibchen und wird selbst Joker; der Empfänger rückt ins Team und darf treffen.",
        ],
      },
      {
        en: [
          "Two ways to goal",
          "Put two mini goals wide apart at each end. Draw the defenders to one, then use a joker to reach the other.",
        ],
        de: [
          "Zwei Wege zum Tor",
          "An jedes Ende zwei Minitore weit auseinander stellen. Die Verteidiger zu einem Tor locken und über den Joker zum anderen verlagern.",
        ],
        redraw: "-mini pass; mini 6,26 6,74 94,26 94,74; pass 26,62 48,24 76,26; run 66,74 62,46 76,30",
      },
    ],
  },
];

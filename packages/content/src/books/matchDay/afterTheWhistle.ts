import type { Chapter } from "../book";

export const afterTheWhistle: Chapter = {
  title: "Nach dem Abpfiff",
  markdown: `In den Minuten nach dem Spiel bist du am wenigsten geeignet, es zu beurteilen. Du bist erleichtert oder wütend, und die letzte Szene überdeckt die achtzig Minuten davor. Den Spielern geht es genauso. Was jetzt gesagt wird, ist selten klug und bleibt trotzdem lange hängen. Trenne deshalb zwei Dinge: Am Spieltag kümmerst du dich um die Menschen. Um den Fußball kümmerst du dich, wenn du darüber geschlafen hast.

## Die ersten zehn Minuten

Geh zuerst zum anderen Trainer und zum Schiedsrichter und bedank dich, ganz gleich, wie es ausgegangen ist. Deine Mannschaft klatscht den Gegner ab. Behalte dabei die Spieler im Auge, die noch aufgebracht sind, und stell dich notfalls dazwischen. Manche Sperre handelt man sich erst nach dem Abpfiff ein.

Hol dann alle in einen Kreis, auch die Ersatzspieler, und sprich höchstens eine Minute. Nenne eine Sache, die gut war, und sag, wann ihr euch wiederseht. Nach einer Niederlage kann das so klingen: Das tut weh, und das darf es auch. Ihr habt bis zum Schluss nach vorn gespielt, das habe ich gesehen. Über den Rest reden wir am Dienstag. Nach einem Sieg lässt du die Freude stehen und hängst kein Aber daran.

## Wer dich jetzt braucht

Drei Gruppen solltest du noch vor der Abfahrt sprechen. Da ist der Spieler, dessen Fehler das Spiel entschieden hat. Er braucht keine Erklärung, nur das Zeichen, dass er dazugehört. Da sind die, die wenig oder gar nicht gespielt haben. Für sie fühlt sich auch ein Sieg schal an, also bedank dich und sag, wie es für sie weitergeht. Und da sind die Angeschlagenen. Kläre, wie sie nach Hause kommen, informiere bei Minderjährigen die Eltern und melde dich am nächsten Tag.

Will ein Vater oder ein Spieler sofort über die Aufstellung diskutieren, biete freundlich ein Gespräch für morgen an. Diese Regel gilt auch für dich: keine Abrechnung im Gruppenchat am Sonntagabend.

## Der Rest der Pflicht

Prüfe den Spielbericht, solange der Schiedsrichter noch da ist, besonders Karten, Wechsel und Verletzungen. Melde Unfälle dem Verein, damit die Versicherung greifen kann. Zähl Trikots und Bälle und hinterlasst die Kabine gefegt. Bei Jugendteams fährst du erst, wenn das letzte Kind abgeholt ist.

Für die Erholung braucht es nichts Besonderes: trockene Kleidung, Wasser, in den nächsten ein bis zwei Stunden eine ordentliche Mahlzeit und genug Schlaf. In den folgenden 48 Stunden gibt es keine harten Intervalle, auch nicht als Antwort auf eine schwache Leistung.

## Was ihr veröffentlicht

Ein Ergebnis mit Bild freut Familien, Verein und Sponsoren. Schreib so, dass auch der Gegner es lesen kann, ohne sich zu ärgern. Schiedsrichterschelte und die Namen von Unglücksraben haben darin nichts zu suchen, Angaben zu Verletzungen nur mit Zustimmung des Betroffenen. Melde dich auch nach Niederlagen, das wirkt glaubwürdiger als eine Chronik aus lauter Siegen.

Bei Minderjährigen brauchst du für Fotos und volle Namen die Einwilligung der Sorgeberechtigten. Bis zur U11 lässt du Ergebnisse und Torschützenlisten am besten ganz weg. Ein Satz darüber, dass alle gespielt haben und es Waffeln gab, trifft das Wesentliche ohnehin besser.

## Die Auswertung am Tag danach

Nimm dir eine Viertelstunde mit deinem Zettel und der Karte mit dem Matchplan. Beantworte fünf Fragen schriftlich:

1. Was hatten wir uns vorgenommen, und wie oft war es zu sehen?
2. Wie sind unsere Chancen entstanden?
3. Wie sind die Chancen des Gegners entstanden?
4. Was davon ist mir schon in den letzten Spielen aufgefallen?
5. Was will ich mir über diesen Gegner für das Rückspiel merken?

Zähl Chancen und nicht nur Tore. Im Fußball fallen so wenige Treffer, dass der Zufall ein einzelnes Ergebnis leicht auf den Kopf stellt. Eine gute Probe ist die Frage, wie du das Spiel beurteilen würdest, wenn der Pfostenschuss hineingegangen wäre. Ändert sich dein ganzes Urteil, hast du das Ergebnis bewertet und nicht die Leistung. Trag zum Schluss die Einsatzzeiten ein und schau, wer seit Wochen zu kurz kommt.

## Zurück ins Training

Die Besprechung mit der Mannschaft dauert fünf Minuten und findet auf dem Platz statt. Frag zuerst die Spieler, was sie gesehen haben. Nenne dann zwei Dinge, die gelungen sind, und eines, an dem ihr arbeitet. Am besten stellst du die Szene gleich nach und machst daraus die Regel für das Abschlussspiel.

Wirf den laufenden Schwerpunkt nicht wegen eines Sonntags um. Was einmal schiefging, kommt auf die Merkliste. Was in drei Spielen hintereinander auffällt, wird das Thema der nächsten vier Wochen.

## Und du selbst

Werte zuletzt auch deinen eigenen Spieltag aus. War die Ansprache kurz? Haben meine Zurufe geholfen? Habe ich gehalten, was ich den Ersatzspielern gesagt hatte? Hätte ich heute gern unter mir gespielt? Bitte ab und zu deinen Co-Trainer oder den Kapitän um eine ehrliche Antwort und nimm dir für das nächste Mal eine einzige Sache vor.

Dann klapp den Block zu. Du machst das in deiner Freizeit, und die Menschen zu Hause haben auch etwas vom Wochenende verdient. Das nächste Spiel kommt in sieben Tagen, und es beginnt bei null zu null.`,
};

import type { Chapter } from "../book";

export const planning: Chapter = {
  title: "Von der Einheit zur Saison",
  markdown: `Du kennst jetzt alle Bausteine. Bleibt die Frage, wie daraus ein Dienstagabend wird, ein Monat und ein Jahr. Die Antwort soll so einfach sein, dass du sie auch nach einem langen Arbeitstag umsetzen kannst. Ein Plan, der jede Woche zwei Stunden Schreibtisch verlangt, hält bis zu den Herbstferien.

## Die Einheit

Jedes Training hat denselben Aufbau: Aufwärmen, zwei bis drei Hauptübungen, bei Bedarf ein Intervallblock und das Abschlussspiel. Für eine U15 im Schwerpunkt erster Kontakt können neunzig Minuten so aussehen:

1. **Aufwärmen, 15 Minuten:** Passen und Mitnehmen durch Hütchentore, dazwischen Ausfallschritte, Sprünge und drei Antritte.
2. **Erste Hauptübung, 15 Minuten:** Der Schatten, auf drei Feldern gleichzeitig.
3. **Zweite Hauptübung, 20 Minuten:** 4 gegen 4 mit drei Neutralen, Aufdrehen im Zentrum bringt einen Punkt.
4. **Intervallblock, 15 Minuten:** dreimal drei Minuten 3 gegen 3, jeweils mit zwei Minuten Pause.
5. **Abschlussspiel, 25 Minuten:** zwei Tore, Mittelzone, am Ende frei.

Trinkpausen und Erklärungen stecken in diesen Zeiten schon drin. Hast du nur sechzig Minuten, kürzt du die Hauptübungen und lässt den Intervallblock weg. Leg die Felder so an, dass eines im anderen liegt. Dann sammelst du zwischen den Teilen nur Hütchen ein und musst nichts neu aufbauen.

## Der Schwerpunkt

Ein Schwerpunkt dauert zwei bis sechs Wochen, vier sind der Normalfall. In der ersten Woche lernen die Spieler die Formen kennen, mit viel Platz und wenig Druck. In der zweiten arbeitest du an den Einzelheiten. In der dritten wird es enger und schneller. In der vierten spielt ihr größer und freier, und du beobachtest, was geblieben ist. Zwei Kernübungen begleiten euch durch den ganzen Zeitraum. Das hilft auch denen, die einmal fehlen.

Formuliere für jeden Schwerpunkt ein Ziel in einem Satz und sag es der Mannschaft. Nimm denselben Satz mit in die Ansprache am Spieltag. Wenn du unter der Woche Dribblings forderst und am Sonntag nur Sicherheit, glauben die Spieler dem Sonntag.

## Die Saison

Vier Schwerpunkte zu je vier Wochen füllen ungefähr eine Halbserie. Nach der Winterpause beginnt der Kreis von vorn, auf höherem Niveau. Eine sinnvolle Reihenfolge ist erster Kontakt, Ballzirkulation, 1 gegen 1 und Tore, aber du darfst sie ändern. Bei Kindern bekommen Dribbling und Tore mehr Wochen. Leg Themen mit viel Bewegung in die kalten Monate, und trag zuerst die Ferien ein, damit kein Schwerpunkt zur Hälfte ausfällt.

Das Vertikalspiel bekommt keinen eigenen Monat, weil es in jedem steckt. Die Zirkulation bereitet den Steilpass vor, der erste Kontakt verarbeitet ihn, das Dribbling setzt ihn fort, und der Abschluss vollendet ihn. Auch das Verteidigen läuft immer mit, denn jede Spielform hat zwei Mannschaften. Standards übst du in kleinen Portionen im Abschlussspiel.

## Prüfen und nachsteuern

Vergleiche am Ende eines Schwerpunkts, was du geplant hast und was stattgefunden hat. Acht Einheiten von neunzig Minuten sehen im Kalender nach zwölf Stunden aus. Sind zwei ausgefallen und entfielen an den übrigen Abenden je vierzig Minuten auf das Thema, waren es vier. Wer dann noch zweimal gefehlt hat, kommt auf keine drei. Diese Rechnung schützt dich vor dem Urteil, die Mannschaft lerne nichts. Oft hatte sie nur wenig Gelegenheit.

Stell dir außerdem drei Fragen. Zeigen die Spieler das Verhalten im freien Abschlussspiel? Zeigen sie es am Wochenende wenigstens manchmal? Können sie in eigenen Worten sagen, worauf es ankommt? Bei zweimal Ja gehst du weiter. Sonst hängst du eine oder zwei Wochen an und machst die Aufgaben leichter. Länger als sechs Wochen solltest du nicht bleiben, das Thema kommt ohnehin wieder.

Lass dich von einer einzelnen Niederlage nicht aus dem Plan werfen. Notiere, was dir aufgefallen ist, und schau, ob es sich in den nächsten zwei Spielen wiederholt. Dann hast du ein Thema für den nächsten Schwerpunkt. Für den Anfang genügt es, den Kalender zu öffnen, vier Wochen zu markieren und ein Abschlussspiel auszuwählen. Alles Weitere ergibt sich daraus.`,
};

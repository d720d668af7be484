import type { Chapter } from "../book";

export const finalGame: Chapter = {
  title: "Das Abschlussspiel",
  markdown: `„Wann spielen wir?“ Diese Frage hörst du in jeder Altersklasse, und sie ist berechtigt. In vielen Einheiten ist das Spiel der Rest, der übrig bleibt, oder eine Belohnung für gutes Benehmen. Als vierte Säule bekommt es einen anderen Rang. Es ist der Teil, in dem alles zusammenkommt: Gegner, Mitspieler, Richtung, Spielstand und Müdigkeit. Nur hier siehst du, ob das Geübte zum Können geworden ist.

Reserviere dafür etwa ein Viertel bis ein Drittel der Zeit, bei Kindern mehr. Schreib dir die Uhrzeit auf, zu der es beginnt, und halte sie ein. Wenn vorher etwas länger dauert, kürzt du eine Übung. Gestrichen wird das Abschlussspiel nie, auch nicht als Strafe.

## Vom Spiel aus planen

Beginne deine Vorbereitung mit der Frage, was du in diesem Spiel sehen willst. Angenommen, deine Mittelfeldspieler sollen aufdrehen, wenn sie Platz haben. Dann brauchst du ein Spiel, in dem sie oft zwischen den Linien angespielt werden. Davor passt eine kleinere Form, in der genau diese Szene ständig vorkommt, und davor ein Aufwärmen mit vielen Ballmitnahmen. So entsteht die Einheit rückwärts, und jeder Teil hat einen Grund.

## Das Feld coacht mit

Schon die Maße bestimmen, was passiert. Ein langes, schmales Feld fordert Pässe in die Tiefe. Ein breites, kurzes lädt zum Verlagern ein. Stehen die Tore nah beieinander, wird viel geschossen. Wenig Platz bringt Zweikämpfe und verlangt saubere erste Kontakte, viel Platz bringt lange Läufe. Als Ausgangspunkt für Jugendliche und Erwachsene taugen vierzig mal dreißig Meter für 5 gegen 5 und sechzig mal vierzig für 7 gegen 7.

Bei sechzehn Spielern hast du die Wahl zwischen einem großen Spiel und zwei kleinen. Das große ähnelt dem Wochenende und eignet sich für Positionen und Abstände. Die kleinen bringen jedem etwa doppelt so viele Aktionen. Bei ungerader Zahl spielt ein Neutraler mit, oder das führende Team spielt in Unterzahl. Draußen sitzt niemand.

## Eine Regel pro Schwerpunkt

- **Ballzirkulation:** Ein Tor zählt doppelt, wenn der Ball im selben Angriff in beiden Außenspuren war.
- **Erster Kontakt:** Ein Tor zählt doppelt, wenn der Schütze den Ball mit einem Kontakt mitnimmt und mit dem zweiten trifft.
- **1 gegen 1:** Wer in der gegnerischen Hälfte einen Verteidiger ausspielt, holt einen Zusatzpunkt.
- **Tore:** Direktabnahmen und Abstauber zählen doppelt.
- **Vertikalspiel, zu jedem Schwerpunkt:** Ein Tor nach Steilpass und Ablage auf einen Dritten zählt dreifach.

Alle diese Regeln belohnen etwas, und keine verbietet etwas. Das ist Absicht. Ein normales Tor bleibt ein Tor, also muss der Gegner weiterhin alles verteidigen, und die Spieler müssen selbst erkennen, wann sich die gewünschte Lösung anbietet. Nimm immer nur eine Regel. Wenn du länger als zwanzig Sekunden zum Erklären brauchst oder beim Zählen durcheinanderkommst, ist sie zu kompliziert.

Rechne damit, dass deine Spieler Schlupflöcher finden. Zählt jedes Dribbling einen Punkt, wird jemand denselben Gegner dreimal umkurven, statt zu schießen. Freu dich über die Schlauheit und bessere nach: Der Punkt gilt ab jetzt nur, wenn der Angriff mit einem Abschluss endet.

## Drei Abschnitte

Teile das Spiel in drei Teile. Im ersten gilt die Bonusregel, und du darfst ein- oder zweimal anhalten, um eine Szene zu zeigen. Stell sie kurz nach, frag nach einer anderen Lösung und lass von dort weiterspielen. Halte auch einmal an, wenn etwas gelungen ist. Sonst bedeutet dein Pfiff immer, dass jemand vorgeführt wird.

Im zweiten Teil gilt die Regel weiter, aber du unterbrichst nicht mehr. Gib den Teams davor eine Minute, um sich selbst zu beraten. Im dritten Teil fällt die Regel weg, und du schweigst. Jetzt wird einfach Fußball gespielt. Dieser Abschnitt ist deine ehrlichste Rückmeldung: Was die Spieler ohne Belohnung und ohne Zuruf tun, das haben sie gelernt.

## Ernst nehmen, was den Spielern ernst ist

Teile die Mannschaften vorher ein, möglichst gleich stark, und lass nicht wählen. Sag den Spielstand laut an. Spielt bei den Älteren mit Abseits, wenn ihr am Wochenende damit spielt, sonst übt ihr Laufwege, die es nicht gibt. Und spiel nicht selbst mit. Wer mitspielt, sieht wenig und nimmt einem Spieler die Aktionen weg, für die er gekommen ist.

Ab und zu kannst du eine Lage vorgeben: Noch sechs Minuten, Rot führt mit einem Tor. Beide Teams müssen dann überlegen, wie sie sich verhalten, und am Sonntag kommt ihnen die Situation bekannt vor.

Nach dem Abpfiff genügen zwei Minuten im Kreis. Frag, was heute geholfen hat, nenne eine gelungene Szene und sag, wie es beim nächsten Mal weitergeht. Dann räumen alle gemeinsam auf. Wenn die Spieler auf dem Weg in die Kabine noch über das letzte Tor streiten, war es ein gutes Abschlussspiel.`,
};

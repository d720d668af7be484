import type { Chapter } from "../book";

export const firstTouch: Chapter = {
  title: "Schwerpunkt erster Kontakt",
  markdown: `Manche Spieler scheinen immer Zeit zu haben. Sie sind nicht schneller als die anderen, und trotzdem kommt kein Gegner an sie heran. Ihr Geheimnis liegt in der Sekunde vor und der Sekunde nach der Ballannahme. Sie wissen schon, wohin sie wollen, und ihr erster Kontakt bringt den Ball dorthin. Wer dagegen erst stoppt, dann schaut und sich dann den Ball zurechtlegt, braucht drei Schritte für dieselbe Sache und hat inzwischen Besuch.

Für das Vertikalspiel ist dieser Schwerpunkt der Engpass. Der schönste Pass zwischen die Linien nützt nichts, wenn der Empfänger ihn zwei Meter wegspringen lässt oder ohne Not zurückspielt, weil er den freien Raum hinter sich nicht kennt.

## Vor dem Ball: schauen und stellen

Der erste Kontakt beginnt mit den Augen. Ein kurzer Blick über die Schulter, bevor der Pass gespielt wird, und möglichst ein zweiter, während er rollt. Dabei sucht der Spieler Antworten auf zwei Fragen: Wo ist der nächste Gegner, und wo ist Platz? Bloßes Kopfwackeln bringt nichts. Bau deine Übungen deshalb so, dass es im Rücken wirklich etwas zu sehen gibt, wovon die Entscheidung abhängt.

Dazu kommt die Körperstellung. Wer frontal zum Passgeber steht, sieht nur ihn. Wer sich seitlich stellt, sieht den Ball und einen großen Teil des Feldes. Diese offene Stellung entsteht am leichtesten, wenn sich der Spieler schräg zum Passgeber anbietet und nicht auf einer geraden Linie zwischen ihm und dem Tor.

## Am Ball: drei Lösungen

- **Kein Gegner in der Nähe:** Lass den Ball vor dem Körper vorbeilaufen und nimm ihn mit dem ballfernen Fuß nach vorn mit. Der Kontakt darf ruhig zwei Meter weit sein.
- **Gegner kommt von der Seite:** Nimm den Ball gegen seine Laufrichtung oder von ihm weg mit. Sein Tempo wird dann zu seinem Nachteil.
- **Gegner im Rücken:** Geh dem Ball entgegen, bring den Körper dazwischen und sichere mit dem gegnerfernen Fuß, oder lass direkt klatschen.

Technisch gilt in allen drei Fällen dasselbe. Der Spieler steht auf den Fußballen, die Knie sind leicht gebeugt, und der Fuß trifft den Ball etwa in der Mitte. Springt der Ball weg, war der Fuß meist zu steif. Bleibt er unter dem Körper liegen, fehlte die Richtung. Das Ziel ist erreicht, wenn der zweite Kontakt ohne Zwischenschritt ein Pass, ein Schuss oder ein Dribbling sein kann.

## Vier Formen für vier Wochen

**Durch das Tor mitnehmen.** Zwei Spieler stehen zehn Meter auseinander, jeder hat links und rechts neben sich ein kleines Hütchentor. Der erste Kontakt führt durch eines der Tore, der zweite ist der Rückpass. Nach einigen Minuten zeigt der Passgeber nach seinem Abspiel auf eine Seite, und der Empfänger muss die andere wählen.

**Der Schatten.** Ein Spieler wartet in der Mitte auf das Zuspiel, hinter ihm stehen zwei Minitore und ein Verteidiger. Während der Pass rollt, läuft der Verteidiger vor eines der Tore. Der Empfänger dreht zum anderen auf und trifft. In der nächsten Stufe darf der Verteidiger auch eng herankommen. Dann heißt die richtige Lösung: klatschen lassen und neu anbieten.

**Pass und drauf.** Der Verteidiger spielt den Ball aus zwölf Metern zum Angreifer und läuft sofort an. Der Angreifer soll über eine der beiden Seitenlinien dribbeln. Wer den Ball stoppt, ist gestellt. Wer ihn im richtigen Moment seitlich mitnimmt, ist vorbei. Die Übung erklärt sich selbst, du musst kaum etwas sagen.

**Aufdrehen in der Mittelzone.** Spielt 5 gegen 5 auf zwei Tore und markiere einen acht Meter tiefen Streifen in der Mitte. Wer dort einen Pass erhält und mit dem ersten Kontakt nach vorn mitnimmt, holt einen Punkt. Anfangs darf nur ein Verteidiger in den Streifen, später dürfen es alle.

## Schwierige Bälle und der andere Fuß

Im Spiel kommt nicht jeder Pass sauber. Lass darum auch scharfe, hoppelnde und halbhohe Bälle verarbeiten, mit Innenseite, Außenseite, Sohle und bei den Älteren mit Oberschenkel und Brust. Ein springender Ball lässt sich am leichtesten direkt nach dem Aufsetzen kontrollieren, wenn der Unterschenkel ein Dach darüber bildet.

Spiel jede Form in beide Richtungen. Wer nur mit rechts annehmen kann, steht auf einer Hälfte des Platzes immer geschlossen. Der schwächere Fuß muss keine Flanken schlagen, aber einen Ball mitnehmen und über zehn Meter passen sollte er können.

## Worauf du beim Coachen achtest

Stell dich so, dass du das Gesicht des Empfängers siehst, und schau nicht dem Ball nach. Nur so bemerkst du, ob er sich umsieht. Frag gelegentlich direkt nach der Aktion: Wer stand hinter dir? Und hab Geduld, wenn die Annahme zunächst schlechter wird. Wer neu lernt, den Blick vom Ball zu lösen, verschätzt sich eine Weile. Das geht vorbei, und der Gewinn bleibt.`,
};

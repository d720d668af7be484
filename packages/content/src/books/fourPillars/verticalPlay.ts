import type { Chapter } from "../book";

export const verticalPlay: Chapter = {
  title: "Vertikales Kombinationsspiel",
  markdown: `Eine verteidigende Mannschaft steht in Linien: vorn die Stürmer, dahinter das Mittelfeld, zuletzt die Abwehr. Solange der Ball vor diesen Linien hin und her läuft, hat sie alles im Blick. Unangenehm wird es erst, wenn ein Pass durch eine Linie hindurchgeht. Dann sind mehrere Gegner auf einmal hinter dem Ball, müssen sich umdrehen und verlieren ihre Gegenspieler aus den Augen. Genau diese Momente sucht das Vertikalspiel.

Mit langen Bällen hat das nichts zu tun. Ein hoher Schlag nach vorn überwindet zwar auch Linien, aber danach gehört der Ball niemandem. Ein vertikaler Pass hat einen Empfänger, einen Zielfuß und eine Fortsetzung. Er ist meistens flach und so scharf, dass kein Gegner mehr dazwischenkommt.

## Tief schauen

Die wichtigste Gewohnheit ist die Reihenfolge der Blicke. Wer den Ball bekommt, schaut zuerst zum tiefsten Mitspieler. Ist der nicht erreichbar, kommt die nächste Linie dran, dann die Seite, zuletzt der Rückpass. Wer umgekehrt beim Nebenmann anfängt, findet dort fast immer eine bequeme Lösung und sieht die bessere nie.

Damit der Blick etwas findet, muss vorn jemand anspielbar sein. Deine Angreifer stellen sich deshalb in die Lücken zwischen zwei Gegnern und nicht hinter einen. Eine einfache Hilfe lautet: Wenn du den Ball nicht siehst, sieht der Ball dich auch nicht. Oft genügen zwei Schritte zur Seite, um den Deckungsschatten zu verlassen.

## Klatschen lassen

Der Empfänger eines Steilpasses steht häufig mit dem Rücken zum Tor und hat einen Verteidiger hinter sich. Dreht er sich, verliert er den Ball. Also legt er ihn mit einem Kontakt auf einen dritten Spieler ab, der das Feld vor sich hat. Der Steilpass ist scharf, die Ablage weich. Sie geht schräg zurück in den Lauf, sodass der Dritte direkt weiterspielen kann.

Der Dritte macht die schwierigste Arbeit. Er muss erkennen, dass der Pass an ihm vorbeigehen wird, und in diesem Moment starten. Ist er zu früh, steht er im Passweg oder wird gedeckt. Ist er zu spät, muss die Spitze den Ball allein behaupten. Vereinbart zwei Rufe: „Klatsch“ heißt, dass ein Gegner im Rücken ist. „Dreh“ heißt, dass Platz zum Aufdrehen da ist.

## Nachrücken

Nach dem Pass nach vorn ist die Aktion für die Hinteren nicht vorbei. Bleiben sie stehen, reißt die Mannschaft in zwei Teile, und jeder Abpraller landet beim Gegner. Rücken sie nach, gibt es neue Anspielstationen, und bei einem Ballverlust sind genug Leute zum Nachsetzen da. Das Nachrücken ist eure Versicherung für das Risiko des Steilpasses. Gleichzeitig startet mindestens ein Spieler hinter die Abwehr, damit nach der Ablage der nächste Pass wieder nach vorn gehen kann.

## Drei Formen zum Einstieg

**Steil und Klatsch in der Raute.** Vier Hütchen bilden eine Raute von zwanzig Metern Länge und zwölf Metern Breite, sechs Spieler verteilen sich darauf. Der Erste passt durch die Mitte zur gegenüberliegenden Spitze. Die lässt auf einen der seitlichen Spieler klatschen, der entgegenkommt und den Ball in den Lauf des anderen seitlichen Spielers legt. Alle rücken eine Position weiter. Acht Minuten genügen, um den Rhythmus zu spüren.

**Durch den Riegel.** Teile ein Feld von vierundzwanzig mal fünfzehn Metern in drei Zonen. In jeder stehen drei oder vier Spieler. Die äußeren Teams versuchen, flach durch die Mittelzone zueinander zu passen. Das mittlere Team verschiebt und fängt ab. Nach zwei Minuten wird getauscht. Später darf ein Verteidiger in die Außenzone hinein stören, und ein Angreifer bietet sich in der Mitte an.

**Spiel mit Wandspielern.** Spielt 4 gegen 4 auf zwei Tore mit Torhütern. Neben jedem Tor stehen zwei Anspieler der angreifenden Mannschaft, die nur direkt spielen dürfen. Ein Treffer nach ihrer Ablage zählt doppelt, wenn ihn ein anderer erzielt als der Passgeber. So suchen die Spieler von selbst den tiefen Pass und den Lauf des Dritten.

## Typische Fehler

- **Alle kommen entgegen.** Dann wird es eng, und die Abwehr kann aufrücken. Wenn einer kommt, geht ein anderer tief.
- **Der Pass wird erzwungen.** Tief schauen ist Pflicht, tief spielen nicht. Ist die Lücke zu, läuft der Ball weiter.
- **Der Pass ist zu weich.** Aus Angst vor dem Fehler wird geschoben, und der Verteidiger kommt vor den Mann. Lobe die Schärfe auch dann, wenn der Ball verspringt.
- **Alle stehen auf einer Linie.** Schräge Pässe lassen sich leichter verarbeiten als schnurgerade, weil der Empfänger dabei halb offen stehen kann.

Rechne damit, dass ihr anfangs mehr Bälle verliert als vorher. Wer nach vorn spielt, riskiert etwas. Wenn du in dieser Phase jeden Fehlpass kommentierst, kehrt die Mannschaft zum Querpass zurück. Zähl stattdessen laut die gelungenen Pässe durch eine Linie.`,
};

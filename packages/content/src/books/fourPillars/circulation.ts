import type { Chapter } from "../book";

export const circulation: Chapter = {
  title: "Schwerpunkt Ballzirkulation",
  markdown: `Die dritte Säule besteht aus vier Schwerpunkten, und die Ballzirkulation ist der erste davon. Gemeint ist die Fähigkeit, den Ball sicher und zügig durch die eigenen Reihen laufen zu lassen. Das klingt nach dem Gegenteil von Vertikalspiel, ist aber seine Vorbereitung. Ein geordneter Gegner bietet keinen Weg nach vorn an. Erst wenn er laufen muss, kommt einer seiner Spieler zu spät, und die Lücke geht auf.

Gib deiner Mannschaft deshalb von Anfang an den Zweck mit: Wir bewegen den Ball, um den Gegner zu bewegen. Zwanzig Pässe, bei denen sich kein Verteidiger rühren muss, sind wertlos. Drei Pässe, nach denen die Mitte offen ist, sind genug.

## Erst die Positionen, dann die Pässe

Die meisten Fehlpässe entstehen, bevor der Ball gespielt wird. Der Ballführer hat keine gute Möglichkeit und nimmt eine schlechte. Schau beim Coachen darum weniger auf den Spieler am Ball als auf die anderen. Er sollte immer drei Angebote haben: eines links, eines rechts und eines in der Tiefe. Zusammen ergibt das eine Raute.

Die Abstände müssen zum Können passen. Stehen die Spieler zu eng, deckt ein Gegner zwei von ihnen. Stehen sie zu weit, ist der Ball so lange unterwegs, dass er abgefangen wird. Für Jugendliche sind zehn bis fünfzehn Meter ein brauchbares Maß. Mindestens ein Spieler hält auf der ballfernen Seite die Breite, auch wenn er lange nichts bekommt. Sag ihm, dass er gerade dadurch hilft, sonst wandert er zum Ball.

## Was einen guten Pass ausmacht

Das Standbein steht neben dem Ball und zeigt zum Ziel, das Fußgelenk ist fest, die Innenseite trifft die Ballmitte. So bleibt der Ball flach. Wichtiger als das Lehrbild ist aber die Botschaft. Ein Pass in den vorderen Fuß sagt: Du hast Platz, geh nach vorn. Ein Pass in den hinteren Fuß sagt: Vorsicht, sichere den Ball. Und nach dem Pass beginnt sofort das nächste Freilaufen, oft nur mit zwei oder drei Schritten.

## Vier Formen, die aufeinander aufbauen

**4 gegen 1 und 4 gegen 2.** Im Quadrat von zehn bis zwölf Metern halten die Außenspieler den Ball. Ein Pass zwischen zwei Verteidigern hindurch bringt einen Extrapunkt. Die Verteidiger wechseln nach Zeit. Hier lernen die Spieler, sich auf ihrer Linie zu bewegen und den Deckungsschatten zu verlassen.

**4 gegen 4 mit drei Neutralen.** Das Feld ist fünfundzwanzig mal achtzehn Meter groß. Je ein Neutraler steht an den Stirnseiten, einer im Zentrum. Das Team in Ballbesitz punktet, wenn der Ball von einer Stirnseite zur anderen gelangt. Nach Ballverlust muss es sich sofort zusammenziehen, nach Ballgewinn breit machen. Damit bekommt die Zirkulation eine Richtung.

**Spiel auf vier Minitore.** Fünf gegen fünf auf einem Feld, das breiter als lang ist, etwa vierzig mal dreißig Meter. Jedes Team greift auf zwei weit auseinanderstehende Tore an. Ist eines zugestellt, lohnt sich die Verlagerung. Frag in der Pause: Woran erkennt ihr, dass es Zeit für die andere Seite ist?

**Aufbau gegen Anläufer.** Torwart, vier Verteidiger und zwei Sechser spielen in einer Hälfte gegen fünf Gegner und sollen durch eines von drei Hütchentoren an der Mittellinie dribbeln. Die Gegner kontern auf das große Tor. Jetzt stehen alle auf ihren Positionen vom Wochenende, und ein Ballverlust hat Folgen.

## Vorsicht mit Kontaktbegrenzungen

Zwei Kontakte sind die beliebteste Regel im Passtraining. Sie erhöht das Tempo und zwingt zum frühen Schauen. Sie verbietet aber auch das Andribbeln, mit dem man einen Gegner anlockt, und bestraft den Spieler, dem niemand hilft. Nutze sie für wenige Minuten und gib dann wieder frei. Oft ist eine Belohnung besser: Jeder gelungene Direktpass zählt einen Punkt, aber niemand muss direkt spielen.

Ähnliches gilt für Pflichtpässe vor dem Torschuss. Wer erst nach zehn Pässen treffen darf, lernt, eine offene Chance auszulassen. Das ist das Gegenteil von dem, was ihr wollt.

## Wenn es nicht läuft

Kommen selten mehr als drei Pässe zustande, ist die Aufgabe zu schwer. Vergrößere zuerst das Feld. Hilft das nicht, erhöhe die Überzahl. Erst danach lohnen sich technische Korrekturen, denn unter zu hohem Druck kann niemand sie umsetzen. Kommen die Verteidiger dagegen minutenlang nicht an den Ball, gehst du den umgekehrten Weg.

Fortschritt erkennst du am Wochenende an kleinen Dingen. Der Torwart wird angespielt, ohne dass jemand erschrickt. Ein Außenverteidiger bricht einen aussichtslosen Angriff ab und verlagert. Und nach der Verlagerung geht der Ball tatsächlich nach vorn. Lass einen Helfer eine Halbzeit lang zählen, wie oft ihr die Seite wechselt und danach eine Linie überspielt. Diese Zahl sagt mehr als jeder geschätzte Ballbesitz.`,
};

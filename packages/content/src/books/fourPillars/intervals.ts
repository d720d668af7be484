import type { Chapter } from "../book";

export const intervals: Chapter = {
  title: "Intervalltraining mit Augenmaß",
  markdown: `Kein Fußballer läuft ein Spiel in gleichmäßigem Tempo. Er geht, trabt, sprintet, bremst, springt und geht wieder. Entscheidend ist, wie schnell er nach einer harten Aktion für die nächste bereit ist. Intervalltraining übt genau diesen Wechsel: Auf eine festgelegte Zeit hoher Anstrengung folgt eine festgelegte Pause, und das mehrmals hintereinander.

Für das Vertikalspiel ist das keine Nebensache. Nachrücken, in die Tiefe starten und nach Ballverlust nachsetzen sind die ersten Dinge, die eine müde Mannschaft weglässt. Von außen sieht das wie ein taktisches Problem aus oder wie fehlender Wille. Oft fehlt schlicht die Luft.

## Die Dosis nach Alter

Die folgenden Werte sind bewusst vorsichtig. Sie sind unsere eigenen Richtwerte für gesunde Spieler im Breitensport und ersetzen keinen ärztlichen Rat.

- **Bis zur U11:** kein Intervallblock. Kinder belasten sich in Ball- und Fangspielen von selbst in kurzen Schüben und machen Pause, wenn sie eine brauchen.
- **U12 und U13:** vier bis sechs Durchgänge von ein bis zwei Minuten, die Pause ist so lang wie die Belastung.
- **U14 und U15:** drei bis vier Durchgänge von zwei bis drei Minuten.
- **Ab der U16:** bis zu vier Durchgänge von vier Minuten.

Ab der U14 sind zwei bis drei Minuten lockere Bewegung zwischen den Durchgängen ein guter Anfang. Starte immer am unteren Ende. Steigere erst, wenn der letzte Durchgang zwei Wochen hintereinander fast so gut aussieht wie der erste, und dann nur eine Größe: entweder die Dauer oder die Zahl der Durchgänge.

## Der richtige Tag

Innerhalb von 48 Stunden vor oder nach einem Spiel gibt es keinen Intervallblock. Spielt ihr sonntags am Nachmittag, bieten sich also Mittwoch oder Donnerstag an. Bei Spielen am Samstagvormittag ist der Donnerstagabend schon zu spät, dann passt der Dienstag. In einer Woche mit zwei Spielen fällt der Block aus, denn die Spiele sind Belastung genug. Ein Block pro Woche reicht den meisten Mannschaften.

Innerhalb der Einheit steht er nach den Hauptübungen und vor dem Abschlussspiel. Neues lernt man besser frisch. Gib nach dem letzten Durchgang ein paar Minuten zum Trinken, damit das Abschlussspiel nicht zum Auslaufen verkommt.

## Drei Formen mit Ball

**3 gegen 3 mit Ballnachschub.** Das Feld misst etwa fünfundzwanzig mal zwanzig Meter, gespielt wird auf Minitore. Du stehst mit allen Bällen an der Seite und spielst sofort einen neuen ein, wenn einer im Aus ist. Ein Tor zählt nur, wenn alle Angreifer über der Mittellinie sind. Diese Regel sorgt dafür, dass sich niemand hinten ausruht, und übt nebenbei das Nachrücken.

**4 gegen 4 mit festen Gegenspielern.** Auf fünfunddreißig mal fünfundzwanzig Metern ist jeder für genau einen Gegner zuständig und darf nur ihn angreifen. Wer sich löst, hat freie Bahn, also muss der andere mit. Die Form ist sehr anstrengend. Bilde gleich starke Paare und wähl anfangs die kürzeste Dauer.

**Dribbelrunde mit Tempowechsel.** Jeder führt einen Ball um ein Rechteck von dreißig mal fünfzehn Metern, die langen Seiten zügig, die kurzen locker. Spieler, die noch Rückstand haben, nehmen eine innere Bahn. Das ist weniger spannend als ein Spiel, lässt sich aber genau dosieren und kommt ohne Zweikämpfe aus.

## Steuern ohne Messgeräte

Du brauchst keine Pulsuhren. Hör hin: Direkt nach einem Durchgang sollten die Spieler nur wenige Worte am Stück sprechen können, am Ende der Pause wieder ganze Sätze. Frag außerdem nach einer Zahl zwischen eins und zehn. Sieben bis acht ist das Ziel. Lass die Zahl gleichzeitig mit den Fingern zeigen, sonst richten sich alle nach dem Ersten.

Ist die Form zu leicht, vergrößere das Feld oder nimm pro Team einen Spieler heraus. Ist sie zu hart, hilft ein Neutraler oder eine kürzere Dauer. Kürze nicht die Pausen, um Härte zu zeigen. Mit zu wenig Erholung sinkt das Tempo, und ihr übt langsames Spielen mit vielen Fehlern. Halte dich während der Belastung mit Korrekturen zurück. Jede Unterbrechung ist eine ungeplante Pause.

## Wann du verzichtest

Wer Fieber oder einen Infekt hat, trainiert nicht. Wer aus einer Verletzung oder langen Pause kommt, macht weniger Durchgänge oder spielt den Neutralen. Bei großer Hitze streichst du den Block für alle. Jugendliche mitten im Wachstumsschub, die über Knie oder Fersen klagen, setzen aus und lassen die Beschwerden abklären. Bei Brustschmerz, Schwindel oder ungewöhnlicher Atemnot ist sofort Schluss, und du holst ärztliche Hilfe, im Zweifel über die 112.

Und noch etwas: Laufen ist nie eine Strafe. Wer Intervalle nach Niederlagen verhängt, bringt seiner Mannschaft bei, Anstrengung zu hassen. Kündige den Block an, sag, wie lange er dauert, und halte dich daran. Spieler geben mehr, wenn sie wissen, dass nach dem letzten Durchgang wirklich keiner mehr kommt.`,
};

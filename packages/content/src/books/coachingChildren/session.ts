import type { Chapter } from "../book";

export const session: Chapter = {
  title: "Eine Trainingsstunde, die läuft",
  markdown: `Unruhe im Kindertraining entsteht fast immer in den Lücken: während du aufbaust, während du erklärst, während acht Kinder darauf warten, dass eines schießt. Wer die Lücken schließt, braucht kaum noch zu ermahnen. Gute Organisation ist deshalb der größte Teil guter Pädagogik, und sie lässt sich vorbereiten.

## Ein Aufbau für alles

Komm eine Viertelstunde früher und bau zwei oder drei gleich große Felder mit Minitoren auf. In diesen Feldern findet das ganze Training statt: das Fangspiel, die Dribbelaufgabe, das Duell und das Turnier. Gib jedem Feld eine eigene Hütchenfarbe und leg die Leibchen abgezählt daneben. „Alle Roten ins rote Feld“ versteht jedes Kind.

Behalte auch den Ablauf jede Woche bei. Kinder mögen es, zu wissen, was kommt. Neu ist immer nur ein Spiel, die anderen kennen sie schon. Für sechzig Minuten mit einer F-Jugend bietet sich diese Reihenfolge an.

## Ankommen, zehn Minuten

Wer da ist, spielt. Die ersten beiden Kinder beginnen ein 1 gegen 1, das dritte und vierte kommen dazu, und ab dem siebten wird das nächste Feld eröffnet. So lohnt es sich, pünktlich zu sein, Nachzügler stören nicht, und niemand schießt unbeaufsichtigt anderen den Ball an den Kopf. Du hast Zeit, jedes Kind zu begrüßen und die Anwesenheit abzuhaken. Danach folgt ein kurzer Kreis mit eurem Begrüßungsruf.

## Fangen und Toben, zehn Minuten

**Fuchs und Hase.** Alle Hasen tragen ein Leibchen als Schwanz im Hosenbund, zwei Füchse versuchen, es zu stehlen. Wer seinen Schwanz verliert, holt sich bei dir einen neuen. In der zweiten Runde dribbeln die Hasen einen Ball, in der dritten auch die Füchse.

**Versteinern.** Wer gefangen wird, bleibt mit gegrätschten Beinen stehen und hält den Ball über den Kopf. Ein anderes Kind erlöst ihn, indem es seinen Ball durch die Beine spielt. Dabei üben die Kinder Ausweichen, Umschauen und Helfen, und warm werden sie nebenbei.

Wähl nie Spiele, bei denen man ausscheidet. Es trifft zuerst die Kinder, die die Bewegung am nötigsten hätten.

## Ich und mein Ball, zehn Minuten

**Tore sammeln.** Verteile viele kleine Hütchentore im Feld, mehr als Kinder da sind. Wie viele schafft jedes in vierzig Sekunden? In der nächsten Runde versucht es, den eigenen Rekord zu brechen. Dann nur mit links, dann mit einer Drehung hinter jedem Tor. Zuletzt stellen sich zwei Wächter in wechselnde Tore, und die Kinder müssen schauen, welche frei sind.

Hier ist auch Platz für den Trick der Woche. Mach ihn langsam vor, gib ihm einen Namen und lass ausprobieren. Wenn du ihn selbst nicht kannst, findet sich bestimmt ein Kind, das ihn stolz zeigt.

## Duelle, zehn Minuten

**Nummernwettlauf.** An jedem Feld stehen zwei Teams mit höchstens drei Kindern neben ihren Toren. Ein Helfer ruft eine Nummer und rollt den Ball hinein, die beiden Aufgerufenen spielen bis zum Tor. Ruf bald zwei Nummern auf einmal oder schick das nächste Paar mit einem zweiten Ball los, damit niemand lange steht. Vergib die Nummern so, dass ähnlich starke Kinder aufeinandertreffen.

## Turnier, zwanzig Minuten

Zum Schluss wird 3 gegen 3 gespielt, in drei oder vier Runden mit Auf- und Absteigen. Dieses Abschlussspiel findet immer statt. Es ist keine Belohnung, die man sich verdienen muss, sondern der wichtigste Teil der Stunde. Die letzten zwei Minuten gehören dem gemeinsamen Aufräumen, gern als Wettrennen, und dem Abschlusskreis. Hör pünktlich auf, am besten dann, wenn alle noch weitermachen wollen.

## Erklären in dreißig Sekunden

Vereinbare ein Signal zum Zusammenkommen, etwa lautes Herunterzählen von fünf. Die Bälle bleiben dabei liegen oder kommen unter den Fuß. Stell dich so, dass die Kinder weder in die Sonne noch auf das Training der Großen schauen, und geh in die Hocke. Sag, was das Ziel des Spiels ist, mach es einmal vor und starte. Sonderfälle klärst du, wenn sie eintreten.

Die Frage, ob alle es verstanden haben, kannst du dir sparen, denn die Antwort ist immer Ja. Frag lieber: Auf welches Tor spielt ihr? Zeigt mal hin.

## Wenn der Plan nicht aufgeht

Gib einem neuen Spiel zwei Minuten Durcheinander. Läuft es dann noch nicht, streich eine Regel oder mach das Feld größer. Hilft auch das nicht, brich ohne Ärger ab und nimm das Lieblingsspiel der Gruppe. Umgekehrt darfst du ein Spiel, das alle begeistert, länger laufen lassen und dafür ein anderes weglassen.

Es gibt Tage, an denen gar nichts geht: vor den Ferien, nach einem Kindergeburtstag, beim ersten Schnee. Dann teilst du Teams ein und lässt eine Stunde lang spielen. Das ist kein verlorenes Training. Bei Kälte hältst du alle in Bewegung und machst früher Schluss, bei Hitze gibt es alle zehn Minuten Wasser und Schatten. Trinken darf ohnehin jedes Kind, wann immer es Durst hat.`,
};

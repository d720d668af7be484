import type { Chapter } from "../book";

export const smallGames: Chapter = {
  title: "Kleine Spiele auf vielen Feldern",
  markdown: `Kinder lernen Fußball, indem sie Fußball spielen. Das klingt selbstverständlich, hat aber eine Bedingung: Sie müssen dabei an den Ball kommen. Spielen zwölf Kinder zwanzig Minuten lang mit einem Ball, bleiben rechnerisch für jedes hundert Sekunden, und die sind sehr ungleich verteilt. Auf drei Feldern im 2 gegen 2 sind es fünf Minuten. Vor allem aber kann dort niemand übersehen werden. Jedes Kind ist die halbe Mannschaft.

Kleine Spiele enthalten alles, was das große ausmacht: Tore, Gegner, Mitspieler und den ständigen Wechsel zwischen Angriff und Abwehr. Sie stellen dieselben Aufgaben, nur öfter und übersichtlicher. Deshalb sollten sie mindestens die Hälfte deines Trainings füllen.

## Das 2 gegen 2

Das Feld ist etwa sechzehn mal zwölf Meter groß, auf jeder Grundlinie stehen ein oder zwei Minitore. Geht der Ball ins Aus, dribbelt ein Kind einfach wieder hinein. Nach einem Tor zieht sich das erfolgreiche Team in seine Hälfte zurück. Mehr Regeln braucht es nicht. Das Kind am Ball hat genau eine Entscheidung zu treffen, nämlich selbst gehen oder abspielen, und das ist für Anfänger gerade richtig. Weil es keine Verschnaufpausen gibt, reichen Runden von drei bis vier Minuten.

## Das 3 gegen 3 auf vier Tore

Auf etwa fünfundzwanzig mal zwanzig Metern greift jedes Team auf zwei Minitore an, die weit auseinanderstehen. Treffer zählen nur aus einer sechs Meter tiefen Schusszone. Dadurch lohnt sich das Bolzen nicht, und die Kinder müssen den Ball nach vorn dribbeln oder passen.

Die zwei Tore sind der eigentliche Lehrer. Laufen alle Verteidiger zum einen, ist das andere leer. Irgendwann bemerkt das ein Kind, dreht ab und trifft. Kurz darauf bleibt ein Mitspieler absichtlich auf der freien Seite stehen. Damit haben die Kinder Breite und Verlagerung entdeckt, und die Traube löst sich auf, ohne dass du ein einziges Mal „Auseinander“ gerufen hast.

## Das 4 gegen 4 und das 5 gegen 5

Mit vier Feldspielern entsteht die Raute: einer hinten, zwei an den Seiten, einer vorn. Jetzt gibt es Breite und Tiefe zugleich. Spiel auf etwa fünfunddreißig mal fünfundzwanzig Metern, gern auf Jugendtore mit Torhütern, die nach jeder Runde wechseln. Nimm diese Form dazu, wenn die meisten Kinder im 3 gegen 3 den Kopf heben. Die kleineren Spiele bleiben trotzdem im Programm, bis zu den Erwachsenen.

## Auf- und Absteigen

Leg die Felder nebeneinander, mit ein paar Metern Abstand, und gib ihnen Namen von Stadien, Planeten oder Tieren. Alle Spiele beginnen und enden gleichzeitig. Danach rückt das Siegerteam ein Feld nach rechts, das andere eines nach links. Bei Gleichstand entscheidet das letzte Tor oder Schere, Stein, Papier. Nach zwei, drei Runden treffen ähnlich starke Teams aufeinander, und die Spiele werden knapp.

Misch die Teams jede Woche neu, damit nicht immer dieselben Kinder am selben Ende landen. Geht die Zahl nicht auf, spielt auf einem Feld 3 gegen 2, oder ein Kind wechselt nach jedem Tor ein. Liegt ein Team drei Tore zurück, bekommt es Verstärkung, bis der Abstand wieder kleiner ist.

## Mit Regeln lenken

Wenn du etwas Bestimmtes fördern möchtest, ändere das Spiel, statt Anweisungen zu geben:

- **Mehr Dribblings:** Statt auf Tore zu schießen, muss der Ball über die Grundlinie geführt werden.
- **Mehr Schüsse:** Das Feld wird kurz, und die Tore werden groß.
- **Mehr Zusammenspiel:** Ein Jokerkind hilft immer dem Team mit Ball.
- **Mehr Übersicht:** Drei Hütchentore pro Seite, und in jedem zählt der Treffer.
- **Alle greifen an:** Ein Tor zählt doppelt, wenn das ganze Team in der vorderen Hälfte ist.
- **Beide Füße:** Ein Treffer mit dem anderen Fuß zählt doppelt.

Nimm immer nur eine Änderung auf einmal und lass ihr einige Runden Zeit. Verzichte auf Kontaktbegrenzungen und Pflichtpässe. Sie nehmen Kindern genau die Entscheidung ab, die sie lernen sollen.

## Was du währenddessen tust

Weniger, als du denkst. Sorg dafür, dass an jedem Feld Ersatzbälle liegen, und stell dich an den Rand, sodass du alle Felder vor dir hast. Such dir pro Runde zwei Kinder aus und beobachte nur sie. Kommen sie an den Ball? Was versuchen sie? In der Pause sagst du jedem der beiden einen Satz dazu.

Ob der Ball im Aus war, klären die Kinder selbst. Das dauert anfangs und wird laut, gehört aber zum Lernen. Du greifst ein, wenn es gefährlich wird, wenn jemand gemein ist oder wenn sich immer dasselbe Kind durchsetzt.

Manche Eltern werden fragen, wann denn richtig Fußball gespielt wird. Lade sie ein, fünf Minuten lang die Ballkontakte ihres Kindes zu zählen, einmal im großen Spiel und einmal im kleinen. Danach musst du meistens nichts mehr erklären.`,
};

import type { Chapter } from "../book";

export const system: Chapter = {
  title: "Ein System statt einer Übungssammlung",
  markdown: `Dienstag, kurz nach fünf. Du kommst von der Arbeit, in einer Stunde beginnt das Training, und du suchst noch schnell nach Übungen. Du findest eine hübsche Passform, einen Torschusswettbewerb und etwas mit Stangen. Der Abend läuft ordentlich, alle schwitzen, niemand beschwert sich. Am Sonntag ist davon nichts zu sehen. Das liegt selten an den Übungen. Es liegt daran, dass sie nichts miteinander zu tun hatten und nichts mit dem, was in der Woche davor dran war.

Ein Amateurteam hat wenig Zeit. Bei zwei Einheiten pro Woche und vierzig Trainingswochen kommen achtzig Abende zusammen, und kaum ein Spieler ist an allen da. Wer an jedem dieser Abende etwas Neues anfängt, hat am Ende vieles berührt und wenig verankert. Dieses Buch schlägt dir deshalb vor, dich zu beschränken: auf vier Säulen, die jede Einheit und die ganze Saison tragen.

## Die vier Säulen im Überblick

- **Vertikales Kombinationsspiel** ist die Spielidee. Ihr wollt mit genauen Pässen in Längsrichtung gegnerische Linien überspielen. Der erste Blick geht in die Tiefe, ein Dritter bietet sich für die Ablage an, und die Mannschaft rückt nach.
- **Intervalltraining** liefert die Fitness dafür. Kurze, intensive Phasen wechseln mit Pausen, möglichst mit Ball und immer passend zum Alter.
- **Vier Schwerpunkte** ordnen die Inhalte: Ballzirkulation, erster Kontakt, 1 gegen 1 und Tore. Jeder bleibt mehrere Wochen lang das Thema.
- **Das Abschlussspiel** ist der Mittelpunkt jeder Einheit. Es steht zeitlich am Ende, aber von ihm aus planst du alles andere.

Die Säulen beantworten vier verschiedene Fragen. Wie wollen wir spielen? Wie halten wir das durch? Was müssen wir dafür können? Und woran sehen wir, ob es klappt? Wenn du eine Übung keiner dieser Fragen zuordnen kannst, brauchst du sie vermutlich nicht, so schön sie auch aussieht.

## Wie die Säulen zusammenhängen

Nimm eine einzige Szene. Eure Innenverteidigerin hat den Ball, der Gegner steht geordnet. Sie spielt quer, bekommt den Ball zurück, und durch das Verschieben öffnet sich eine Lücke. Das ist Ballzirkulation. Sie passt flach durch die Lücke auf die Stürmerin, die auf die Achterin klatschen lässt. Das ist Vertikalspiel. Die Achterin nimmt den Ball mit dem ersten Kontakt nach vorn mit, geht an einer Gegnerin vorbei und schießt. Erster Kontakt, 1 gegen 1, Tor. Damit ihr das auch in der achtzigsten Minute gelingt, muss sie sich zwischen zwei Sprints schnell erholen können.

Alles, was du trainierst, ist also ein Ausschnitt aus derselben Szene. Das merken auch die Spieler. Sie müssen nicht jede Woche eine neue Sprache lernen, sondern erkennen wieder, was sie schon kennen, und bauen darauf auf.

## Drei Grundsätze für jede Übung

Erstens: **Viele Aktionen für jeden.** Ein Spieler lernt durch das, was er selbst tut. Zwei kleine Felder sind fast immer besser als ein großes, und eine Warteschlange ist ein Zeichen dafür, dass du ein zweites Mal aufbauen solltest.

Zweitens: **Entscheidungen gehören dazu.** Im Spiel sagt kein Hütchen, wohin der Pass gehen soll. Übungen ohne Gegner haben ihren Platz, wenn ein Ablauf neu ist. Danach sollte möglichst bald jemand im Weg stehen, damit Wahrnehmen, Entscheiden und Ausführen zusammen geübt werden.

Drittens: **Wiederholen, ohne dass es gleich bleibt.** Behalte eine Grundform über Wochen und ändere Kleinigkeiten: die Feldgröße, die Zahl der Gegner, die Art zu punkten. So sparst du Erklärzeit, und die Aufgabe bleibt trotzdem frisch.

## Was dieses Buch nicht verspricht

Die vier Säulen sind eine Möglichkeit, Training zu ordnen, und nicht die einzige. Die Maße, Zeiten und Belastungen in den folgenden Kapiteln sind Ausgangswerte, keine Vorgaben eines Verbands. Dein Platz, dein Kader und dein Auge haben das letzte Wort. Wenn eine Form nicht läuft, ist nicht die Mannschaft falsch, sondern meistens das Feld zu klein oder die Regel zu kompliziert.

Auch das Alter verschiebt die Gewichte. Bei Kindern stehen Dribbeln, Toreschießen und kleine Spiele weit vorn. Einen Intervallblock gibt es bis zur U11 gar nicht, und vom Vertikalspiel bleibt zunächst nur die einfache Frage, ob der Weg zum Tor frei ist. Mit den Jahren kommen Zusammenspiel und gezielte Belastung dazu. Wenn im Text von Spielern und Trainern die Rede ist, sind Spielerinnen und Trainerinnen immer mitgemeint.

## Dein erster Schritt

Schreib vor dem Weiterlesen drei Sätze auf, die ein Zuschauer in einem halben Jahr über deine Mannschaft sagen soll. Sie müssen etwas Sichtbares beschreiben, etwa: Die spielen flach nach vorn. Die trauen sich ins Dribbling. Die setzen nach Ballverlust sofort nach. Leg den Zettel in deine Trainingstasche. Er hilft dir bei jeder Planung, das Wichtige vom bloß Interessanten zu trennen.`,
};

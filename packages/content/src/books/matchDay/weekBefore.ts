import type { Chapter } from "../book";

export const weekBefore: Chapter = {
  title: "Die Woche vor dem Spiel",
  markdown: `Am Spieltag hast du weniger Einfluss, als es sich anfühlt. Du kannst aufstellen, ein paar Sätze sagen und wechseln. Alles andere tun die Spieler, und sie tun im Wesentlichen das, was sie gewohnt sind. Ein guter Spieltag entsteht deshalb vorher: durch ein Training, das zum Plan passt, und durch eine Organisation, die dir am Sonntag den Kopf frei hält.

Dieses Buch geht den Weg einmal der Reihe nach, von der Einladung bis zur Auswertung. Es richtet sich an Trainerinnen und Trainer von Jugend- und Amateurteams, und mit Spielern sind immer auch Spielerinnen gemeint. Wo für Kinder etwas anderes gilt, steht es dabei. Spielzeiten, Wechselregeln und Formalitäten unterscheiden sich je nach Verband und Altersklasse. Lies die Bestimmungen deiner Liga einmal vor der Saison, das erspart dir manche Überraschung.

## Früh wissen, wer kommt

Verschick die Einladung immer am selben Wochentag und immer in derselben Form. Hinein gehören Gegner, Anstoß, Treffzeit, die genaue Adresse, der Belag und das voraussichtliche Ende. Setz eine Frist für Zu- und Absagen, am besten vor dem letzten Training. Wer nicht antwortet, wird persönlich gefragt. Eine dritte Erinnerung an die ganze Gruppe lesen nur die, die längst geantwortet haben.

Wird es knapp, sprich früh mit den Trainern der anderen Mannschaften im Verein und prüfe, wer spielberechtigt ist. Hast du zu viele, sag den Betroffenen vor dem Wochenende Bescheid, persönlich und mit Grund. Niemand sollte eine Stunde fahren, um zu erfahren, dass er nicht im Kader steht. Bei Kindern wechselt das Aussetzen reihum und hat nichts mit Leistung zu tun.

## Die Belastung verteilen

Bei zwei Einheiten und einem Spiel am Sonntag hat jeder Abend seine Aufgabe. Am Dienstag arbeitest du am laufenden Schwerpunkt. Wer durchgespielt hat, macht etwas weniger, wer draußen saß, etwas mehr. Der Donnerstag darf intensiv sein und endet mit einem Spiel in eurer Grundordnung. Liegt das letzte Training am Freitag, bleibt es kurz: ein paar Antritte, Abschlüsse, Standards und ein knappes Spiel.

Harte Intervalle gehören nicht in die 48 Stunden vor oder nach einem Spiel. Fitness lässt sich kurz vor dem Wochenende nicht mehr gewinnen, Frische aber leicht verlieren. Frag im letzten Training auch nach Beschwerden. Ein Spieler, der am Donnerstag nicht schmerzfrei sprinten kann, sollte nicht die Stütze deines Plans sein.

## Dem Schwerpunkt treu bleiben

Richte nicht die ganze Woche nach dem nächsten Gegner aus. Wenn ihr gerade vier Wochen am ersten Kontakt arbeitet, bleibt das euer Thema, und das Spiel ist die Gelegenheit, es zu zeigen. Für den Gegner genügen fünfzehn Minuten im Abschlussspiel. Lass ein Team so auftreten, wie du ihn erwartest, zum Beispiel tief stehend oder mit frühem Anlaufen, und das andere nach Lösungen suchen.

Für alles, was du am Sonntag verlangen willst, gilt eine einfache Probe: Haben die Spieler es schon einmal auf dem Platz gemacht? Wenn nicht, lass es weg. Eine Idee, die dir am Samstagabend kommt, ist eine Idee für das nächste Training.

## Aufgaben abgeben

Viele Trainer sind am Spieltag zugleich Zeugwart, Fahrdienst, Sanitäter und Pressestelle. Dann fehlt die Ruhe für die Mannschaft. Schreib einmal alles auf, was anfällt, und such für jeden Punkt einen Namen:

- Trikots mitbringen und waschen
- Fahrten einteilen und am Treffpunkt durchzählen
- Spielbericht ausfüllen und den Schiedsrichter empfangen
- Wasser, Bälle und Erste-Hilfe-Tasche bereitstellen
- Einsatzzeiten und Tore notieren
- Ankündigung und Ergebnis veröffentlichen, soweit das in eurer Altersklasse passt

Auch Spieler können vieles davon übernehmen. Jugendliche, die für die Bälle zuständig sind, vergessen sie ungefähr einmal. Mit deinem Co-Trainer klärst du, wer das Aufwärmen leitet, wer im Spiel spricht und wer sich um einen Verletzten kümmert, während der andere weitercoacht.

## Die Tasche

Pack am Vorabend nach einer festen Liste. Darauf stehen Trikots samt Torwarttrikot, Leibchen für den Fall gleicher Farben, Spielball, Aufwärmbälle, Pumpe, Hütchen, Kapitänsbinde, Taktiktafel, Stift und Block. Dazu kommen die Erste-Hilfe-Tasche mit Kühlpacks und Handschuhen, die Notfallnummern und die Nachweise der Spielberechtigung. Ein Paar Schienbeinschoner, Stutzen und Schnürsenkel als Reserve retten im Lauf einer Saison mehrere Einsätze.

Schau zuletzt auf das Wetter und noch einmal auf die Ansetzung. Anstoßzeiten und Plätze werden verlegt, und nicht immer erreicht dich die Nachricht. Bei Heimspielen klärst du, wer aufschließt, wer den Platz vorbereitet und welche Kabine die Gäste bekommen.

## Ein Plan für den Ausfall

Irgendjemand sagt am Morgen ab. Das ist so sicher, dass du es einplanen kannst. Überleg dir vorher drei Antworten: Wer geht ins Tor, wenn der Torwart fehlt? Wer rückt ins Abwehrzentrum? Und wie spielen wir, wenn wir einer weniger sind? Wenn die Nachricht dann kommt, liest du nur noch ab. Deine Gelassenheit überträgt sich auf die Mannschaft, ebenso wie es deine Hektik täte.`,
};

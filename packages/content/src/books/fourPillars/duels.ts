import type { Chapter } from "../book";

export const duels: Chapter = {
  title: "Schwerpunkt 1 gegen 1",
  markdown: `Irgendwann ist jeder Passweg zu. Dann braucht es jemanden, der einen Gegner ausspielt. Ein gewonnenes Dribbling verändert alles, denn ein zweiter Verteidiger muss seinen Platz verlassen, und dadurch wird ein Mitspieler frei. Umgekehrt hält die beste Ordnung nicht, wenn eure Verteidiger im direkten Duell zu leicht zu schlagen sind. Der dritte Schwerpunkt hat deshalb zwei Seiten, und in jeder Übung trainierst du beide.

Coache trotzdem an einem Abend nur eine davon. Wenn du dem Angreifer eine Lösung zeigst und im nächsten Satz dem Verteidiger das Gegenmittel, hat keiner ein Erfolgserlebnis. Beginne mit dem Angriff. Mut ist schwerer aufzubauen als Vorsicht.

## Angreifen: Tempo, Täuschung, Tempo

Der Angreifer dribbelt zügig auf den Verteidiger zu, mit kleinen Kontakten und erhobenem Blick. Wer langsam kommt, lässt dem Gegner die Wahl. Wer schnell kommt, zwingt ihn zum Rückwärtslaufen. Etwa zwei Meter vor ihm folgt die Täuschung, bei hohem Tempo etwas früher. Zu weit entfernt beeindruckt sie niemanden, zu nah ist der Ball weg.

Danach kommt der Teil, den die meisten vergessen: der Antritt. Der Ball wird am Gegner vorbeigelegt, die ersten drei Schritte sind ein Sprint, und der Angreifer kreuzt in den Laufweg des Verteidigers, damit der nicht zurückkommt. Zwei Finten genügen, eine zu jeder Seite. Die einfache Körpertäuschung, ein Ausfallschritt nach links und die Mitnahme mit dem rechten Außenrist, ist für den Anfang besser als jeder Zirkustrick. Zeig mehrere und lass jeden seine Lieblingsfinte finden.

Mit dem Rücken zum Gegner gelten andere Regeln. Der Angreifer steht seitlich, geht in die Knie und hält den Ball am entfernten Fuß. Mit dem Unterarm spürt er, wo der Verteidiger ist, ohne zu stoßen. Drückt der Gegner auf einer Seite, dreht er über die andere.

## Verteidigen: anlaufen, bremsen, lenken

Der Verteidiger verkürzt den Abstand, solange der Pass unterwegs ist. Auf den letzten Metern macht er kleine Schritte und bleibt etwa eineinhalb Armlängen entfernt. Er steht seitlich versetzt, ein Fuß vorn, und bietet damit eine Seite an: nach außen oder auf den schwächeren Fuß des Gegners. Seine Augen bleiben am Ball.

Dann braucht er Geduld. Der Moment zum Zugreifen kommt, wenn sich der Ball vom Fuß des Angreifers löst. Jetzt schiebt er den Körper zwischen Gegner und Ball. Die Grätsche ist das letzte Mittel, denn wer liegt, verteidigt nicht mehr. Mach deinen Spielern klar, dass auch ein erzwungener Rückpass ein gewonnenes Duell ist.

## Vier Duelle, die im Spiel vorkommen

**Frontal auf zwei Tore.** Das Feld ist fünfzehn Meter lang und zwölf breit. Der Verteidiger passt von seiner Grundlinie zum Angreifer und verteidigt zwei Minitore an den Ecken. Zwei Ziele machen die Täuschung lohnend. Erobert er den Ball, kontert er über die gegenüberliegende Linie. Nach spätestens zehn Sekunden ist der Durchgang vorbei.

**Gegner von der Seite.** Beide starten nebeneinander, drei Meter voneinander entfernt, der Angreifer mit Ball. Er darf durch ein Hütchentor vor sich dribbeln oder abkappen und zurück durch das Tor hinter sich. Hier geht es um Tempowechsel und plötzliches Stoppen, wie am Flügel.

**Gegner im Rücken.** Der Angreifer steht zwanzig Meter vor dem Tor, der Verteidiger dicht hinter ihm. Er löst sich mit einer Auftaktbewegung, wird angespielt und versucht, zum Abschluss zu kommen. Einmal darf er zum Passgeber klatschen lassen. Das ist die Lage eurer Spitze nach jedem Steilpass.

**Vom 1 gegen 1 zum 2 gegen 2.** Das Duell beginnt frontal. Nach vier Sekunden kommt für jede Seite ein Mitspieler dazu. Nun muss der Angreifer entscheiden, ob er selbst geht oder abspielt, und die Verteidiger lernen, einander abzusichern.

## Organisation und Belastung

Zweikämpfe sind kurz und hart. Auf zehn Sekunden Duell sollten dreißig bis fünfzig Sekunden Pause folgen. Mit sechs bis acht Spielern pro Feld ergibt sich das von selbst. Bei Kindern, die kürzer spielen und sich schnell erholen, reichen vier. Bilde Paare, die einander gewachsen sind, auch körperlich. Ein Turnier, in dem der Sieger ein Feld aufrückt und der andere eines zurückgeht, sortiert die Gruppe nach wenigen Runden ganz ohne dein Urteil.

## Die Erlaubnis zu scheitern

Auch gute Dribbler bleiben oft hängen. Wenn du nach jedem Ballverlust „Spiel doch ab“ rufst, kannst du dir diesen Schwerpunkt sparen. Sprich mit älteren Spielern lieber darüber, wo sich das Risiko lohnt: am Flügel und rund um den gegnerischen Strafraum fast immer, als letzter Mann vor dem eigenen Tor kaum. Kinder dürfen es überall probieren.

Verlange nur eines als Gegenleistung: Wer den Ball verliert, setzt sofort nach. Und zähl am Spieltag die Versuche, nicht nur die Erfolge. Wenn nach vier Wochen auch die Zurückhaltenden ins Dribbling gehen, hat der Schwerpunkt gewirkt.`,
};

import type { Chapter } from "../book";

export const parentsAndSafety: Chapter = {
  title: "Eltern, Sicherheit und Kinderschutz",
  markdown: `Mit jedem Kind kommt eine Familie in deine Mannschaft. Die Eltern vertrauen dir für ein paar Stunden in der Woche das Wichtigste an, was sie haben. Dafür dürfen sie erwarten, dass ihr Kind bei dir sicher ist und dass sie wissen, woran sie sind. Du darfst umgekehrt erwarten, dass sie mithelfen und deine Arbeit nicht vom Rand aus durchkreuzen. Beides klappt besser, wenn es einmal ausgesprochen wurde.

## Der Elternabend

Nimm dir vor der Saison eine halbe Stunde. Erklär, was dir wichtig ist, warum ihr auf kleinen Feldern spielt und dass alle Kinder unabhängig vom Spielstand eingesetzt werden. Vereinbare, wie und bis wann abgesagt wird. Verteile dann die Aufgaben, jede an eine bestimmte Person: Trikotwäsche, Fahrten, Mannschaftskasse, Hilfe an den Feldern.

Für den Spieltag genügt eine Regel: Anfeuern ist erwünscht, Anweisungen sind es nicht. Die Eltern stehen mit Abstand zum Feld und klatschen auch für gute Aktionen der anderen. Ruft doch jemand ständig hinein, geh in einer Pause hin und erinnere ruhig an die Abmachung. Beschwerden besprichst du am nächsten Tag, unter Erwachsenen und nie vor dem Kind.

## Aufsicht

Kläre mit dem Verein und den Eltern, wann und wo deine Aufsicht beginnt und endet. Lass dir sagen, wer ein Kind abholen darf und ob es allein nach Hause gehen kann. Du bist vor dem ersten Kind da und gehst nach dem letzten. Zähl die Gruppe am Anfang, nach Pausen und am Ende. Fällt ein Training aus, vergewissere dich, dass die Nachricht alle erreicht hat. Fragen zu Versicherung und Fahrgemeinschaften beantwortet dir der Vorstand. Im Auto hat jedes Kind einen eigenen Gurt und, wenn nötig, einen Kindersitz.

## Ein sicherer Platz

- **Tore sichern.** Ein umstürzendes Tor kann ein Kind töten. Bewegliche Tore werden immer verankert oder beschwert, und niemand hängt sich an die Latte.
- **Den Boden ansehen.** Such nach Scherben und Löchern und halte Abstand zu Zäunen und Banden.
- **Schmuck ablegen.** Uhren und Ketten bleiben in der Tasche, Schienbeinschoner gehören ans Bein.
- **Das Wetter ernst nehmen.** Bei Donner gehen alle in ein festes Gebäude, bis es dreißig Minuten lang ruhig geblieben ist.

Hab ein geladenes Telefon, eine Erste-Hilfe-Tasche und die Nummern der Eltern dabei. Frag nach Asthma, Allergien und anderen Besonderheiten und lass dir schriftlich geben, was im Notfall zu tun ist. Medikamente gibst du nicht auf eigene Faust. Frische deinen Erste-Hilfe-Kurs regelmäßig auf.

Nach einem Stoß gegen den Kopf gilt: Schon beim Verdacht auf eine Gehirnerschütterung spielt das Kind an diesem Tag nicht mehr, bleibt unter Aufsicht und wird ärztlich untersucht. Bei Bewusstlosigkeit, Krämpfen, wiederholtem Erbrechen oder zunehmender Benommenheit rufst du sofort die 112. Informiere die Eltern über jeden solchen Stoß, auch wenn das Kind wieder munter wirkt.

## Nähe und Grenzen

Kindertraining geht nicht ohne Nähe. Du bindest Schuhe, tröstest und klatschst ab. Klare Regeln schützen dabei die Kinder und auch dich. Sorg dafür, dass möglichst immer ein zweiter Erwachsener da ist. Führe Einzelgespräche in Sichtweite anderer. Klopf an, bevor du die Kabine betrittst, und dusche nie mit den Kindern. Körperkontakt gibt es nur, wenn das Kind ihn möchte. Nachrichten laufen über die Eltern, und es gibt weder Geheimnisse noch besondere Geschenke für Einzelne.

Frag nach dem Schutzkonzept deines Vereins und nach der Ansprechperson dafür. Wenn der Verein ein erweitertes Führungszeugnis verlangt, ist das kein Misstrauen gegen dich, sondern ein Zeichen, dass er seine Aufgabe ernst nimmt.

Vertraut dir ein Kind etwas Belastendes an, bleib ruhig, hör zu und nimm es ernst. Bohr nicht nach und versprich nicht, es für dich zu behalten. Sag ihm, dass es richtig war, davon zu erzählen, und dass du dich um Hilfe kümmerst. Schreib danach möglichst wörtlich auf, was es gesagt hat. Stell niemanden selbst zur Rede, sondern wende dich an die Ansprechperson, eine Fachberatungsstelle oder das Jugendamt. Bei akuter Gefahr rufst du die Polizei.

## Fotos und Daten

Ein Mannschaftsfoto ist schnell geteilt und nie wieder einzufangen. Veröffentliche Bilder nur mit Einwilligung der Sorgeberechtigten, und frag auch das Kind. Ein Nein braucht keine Begründung und darf keinen Nachteil bringen. Volle Namen, Geburtsdaten und Bewertungen von Kindern gehören nicht in die Öffentlichkeit, und in der Kabine bleibt jede Kamera aus. Auch auf Ergebnisse und Torschützenlisten kannst du bei den Jüngsten gut verzichten. Gib Kontaktdaten nur an die weiter, die sie brauchen, und lösche sie, wenn ein Kind die Mannschaft verlässt.

## Zum Schluss

Das klingt nach viel Verantwortung, und das ist es auch. Das meiste davon wird aber nach wenigen Wochen zur Gewohnheit, und du musst es nicht allein tragen. Was bleibt, ist eine Stunde, in der ein Dutzend Kinder rennt, lacht und etwas lernt. An die Ergebnisse wird sich später keines erinnern. Daran, dass es bei dir willkommen war, vermutlich schon.`,
};

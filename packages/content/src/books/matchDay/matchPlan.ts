import type { Chapter } from "../book";

export const matchPlan: Chapter = {
  title: "Gegner und Matchplan",
  markdown: `Im Amateurfußball weißt du über den Gegner meist wenig, und das Wenige ist unsicher. Die Mannschaft, die im Hinspiel harmlos war, hat inzwischen ihren Torjäger zurück. Der Tabellenführer kommt mit elf Leuten, weil am Vorabend eine Hochzeit war. Ein Matchplan sollte deshalb zum größten Teil von euch selbst handeln. Das Wissen über den Gegner setzt nur die Akzente.

Im Kinderfußball kannst du dieses Kapitel überspringen. Dort genügt ein einziges Vorhaben aus dem Training, etwa mutig zu dribbeln, und der Gegner ist einfach die Gruppe Kinder, ohne die man nicht spielen könnte.

## Was du wissen kannst

Deine beste Quelle sind die eigenen Notizen. Schreib nach jedem Spiel fünf Zeilen über den Gegner auf, solange die Erinnerung frisch ist. Im Rückspiel bist du dir dafür dankbar. Ergebnisse verraten ein wenig: Fallen in seinen Spielen viele Tore, geht es vermutlich offen zu. Auch der Platz gehört zur Vorbereitung. Auf einem engen Kunstrasen wird anders gespielt als auf einer großen, holprigen Wiese.

Halte dich bei Notizen an das Sportliche und verwende Rückennummern oder Positionen. Trenne, was du gesehen hast, von dem, was dir jemand erzählt hat. Fünf Fragen reichen:

1. Eröffnen sie kurz oder lang?
2. Wo greifen sie uns an: am Strafraum, an der Mittellinie oder erst in ihrer Hälfte?
3. Über wen laufen ihre gefährlichen Angriffe?
4. Wo lassen sie Platz?
5. Was machen sie bei Ecken und Freistößen?

## Vier häufige Gegner

**Der Gegner, der früh anläuft.** Er will Fehler in eurem Aufbau erzwingen und lässt dafür Raum im Rücken. Lockt ihn mit einem oder zwei kurzen Pässen und spielt dann in die Spitze, die auf nachrückende Mitspieler ablegt. Die Flügel starten hinter die Kette. Vermeidet Pässe auf einen Außenverteidiger, der schon angelaufen wird.

**Der Gegner, der tief steht.** Er überlässt euch den Ball und wartet auf Konter. Haltet beide Flügel besetzt, verlagert zügig und sucht das Dribbling außen mit flachem Rückpass. Die Innenverteidiger dürfen andribbeln, bis jemand herauskommt. Sag der Mannschaft vorher, dass ein torloser Pausenstand kein Unglück ist, und lass hinten immer einen mehr, als er Stürmer hat.

**Der Gegner mit den langen Bällen.** Stört den Spieler, der sie schlägt. Gelingt das nicht, lässt sich die Kette fallen, sobald er ausholt. Einer geht zum Ball, die Nebenleute sichern dahinter. Entschieden wird dieses Spiel beim zweiten Ball, also muss das Mittelfeld eng vor der Abwehr stehen.

**Der Gegner mit dem einen Überragenden.** Verhindere zuerst die Pässe zu ihm. Bekommt er den Ball doch, stellt ihn der Nächste, ohne zu stochern, und ein Zweiter sichert. Lenkt ihn auf den schwächeren Fuß. Sprich in der Kabine nicht länger als drei Sätze über ihn, sonst ist er beim Anpfiff zwei Meter groß.

## Wenn Formationen aufeinandertreffen

Leg beide Grundordnungen auf der Tafel übereinander und zähl in drei Bereichen: im Aufbau, im Zentrum und am Flügel. Irgendwo habt ihr einen mehr, und dafür fehlt anderswo einer. Spielt ihr 4-3-3 gegen ein 4-4-2, steht es im Zentrum drei gegen zwei. Euer Sechser ist oft frei, also sucht ihn. Dafür haben eure Innenverteidiger zwei Stürmer gegen sich, und ein Außenverteidiger sollte zur Absicherung hinten bleiben.

Spielt ihr selbst 4-4-2 gegen drei zentrale Mittelfeldspieler, lässt sich eine Spitze gegen den Ball auf deren Sechser fallen. Gegen eine Dreierkette liegt der Platz hinter den aufgerückten Außenspielern. Gegen eine Raute sind eure Außenverteidiger frei, und Verlagerungen tun ihr weh. Für all das musst du dein System nicht wechseln. Meist genügt ein geänderter Auftrag für einen einzigen Spieler.

## Der Plan auf einer Karte

Ein Matchplan, der nicht auf eine Karteikarte passt, passt auch in keinen Kopf. Schreib je einen Satz zu den vier Phasen des Spiels und einen zu den Standards, zum Beispiel so:

- **Mit Ball:** Wir schauen zuerst in die Spitze und rücken für den Klatschball nach.
- **Nach Ballverlust:** Der Nächste geht fünf Sekunden lang drauf.
- **Gegen den Ball:** Wir warten an der Mittellinie und greifen beim Pass nach außen an.
- **Nach Ballgewinn:** Der erste Pass geht nach vorn, am liebsten über links.
- **Standards:** Unsere Ecken kommen scharf auf den kurzen Pfosten.

Vier dieser fünf Sätze können wochenlang gleich bleiben. Das ist kein Mangel an Einfällen, sondern der Grund, warum sie irgendwann funktionieren.

## Wenn, dann

Auf die Rückseite der Karte schreibst du, was du in drei Lagen tun willst: bei Rückstand eine Viertelstunde vor Schluss, bei knapper Führung und in Unterzahl. Am Küchentisch denkst du klarer als an der Linie. Du musst dich später nicht daran halten, aber du hast einen Vorschlag von jemandem, der deine Mannschaft kennt und gerade nicht aufgeregt war.

Leg schließlich ein Ziel fest, das nicht vom Ergebnis abhängt und zu eurem Schwerpunkt gehört, etwa zehn Pässe durch die gegnerische Mittelfeldlinie. Daran könnt ihr das Spiel später messen, auch wenn der Pfosten gegen euch war.`,
};

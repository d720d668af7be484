import type { Chapter } from "../book";

export const halfTime: Chapter = {
  title: "Halbzeit, Wechsel und Schlussphase",
  markdown: `Die Pause ist die einzige Gelegenheit, bei der dir während des Spiels alle zuhören können. Sie ist kürzer, als sie aussieht. Zieh die Wege ab, das Trinken und das Verarzten, und es bleiben wenige Minuten mit Menschen, die außer Atem und voller Eindrücke sind. Was du in dieser Zeit sagst, musst du vorher auswählen. Beginne damit fünf Minuten vor dem Pausenpfiff: Schau auf deinen Zettel und kreise höchstens drei Dinge ein.

## Die Pause in vier Schritten

1. **Ruhe.** Die ersten zwei bis drei Minuten gehören den Spielern. Sie trinken und kommen herunter. Du stimmst dich mit deinem Co-Trainer ab und fragst nach Verletzungen.
2. **Zuhören.** Stell eine Frage: Wo haben wir Platz? Was macht euch Probleme? Lass zwei oder drei antworten. Vorwürfe untereinander beendest du sofort.
3. **Deine Punkte.** Nenne eine Sache, die gut läuft und bleiben soll, und eine oder zwei, die ihr ändert. Zeig sie an der Tafel und sag, wer was tut.
4. **Aufbruch.** Gib Wechsel bekannt, wiederhole den wichtigsten Satz und schick die Mannschaft so früh hinaus, dass Zeit für ein paar Antritte bleibt.

Sprich über die zweite Halbzeit und nicht über die erste. „Wir hatten im Zentrum keinen Zugriff“ ist ein Befund. „Jonas, du gehst gegen den Ball auf ihren Sechser“ ist eine Hilfe. Kritik an Einzelnen gehört nicht vor die Gruppe. Bei Kindern besteht die Pause aus Trinken, einem Lob und der Auskunft, wer jetzt wo spielt.

## Je nach Spielstand

Bei einer Führung liegt es nahe, vor dem Gegner zu warnen. Damit lenkst du alle Gedanken auf das, was zu verlieren ist. Sag lieber, wodurch die Führung entstanden ist, und gib ein neues Ziel aus. Bereite die Mannschaft darauf vor, dass der Gegner vermutlich früher angreift und dadurch hinten Platz lässt.

Bei einem Rückstand klärst du zuerst für dich, ob der Plan falsch war, ob er nicht umgesetzt wurde oder ob ihr einfach Pech hattet. Im letzten Fall ist die wichtigste Botschaft, so weiterzumachen. Für ein Tor habt ihr eine ganze Halbzeit Zeit, niemand muss es in den ersten drei Minuten erzwingen. Liegt ihr aussichtslos zurück, erklär die zweite Hälfte zu einem neuen Spiel mit einem erreichbaren Ziel.

Führt ein Jugendteam sehr hoch, nutze das zum Lernen. Lass Positionen tauschen und gib denen viel Zeit, die sonst wenig spielen. Tu es unauffällig. Laut verkündete Sonderregeln demütigen den Gegner mehr als weitere Tore.

## Wechseln mit Grund

Es gibt vier gute Gründe für einen Wechsel: Ein Spieler ist verletzt oder erschöpft, er steht vor einem Platzverweis, du willst das Spiel verändern, oder ein anderer hat Spielzeit verdient. Der letzte ist im Amateurfußball so wichtig wie die übrigen. Müdigkeit erkennst du daran, dass jemand nach Ballverlust stehen bleibt, zu spät in Zweikämpfe kommt und einfache Bälle verspringen lässt.

Schick den Einwechselspieler etwa zehn Minuten vorher zum Aufwärmen. Sag ihm seine Position, einen Auftrag mit Ball, einen ohne und seine Aufgabe bei Standards. Gerade die wird gern vergessen, und dann steht bei der nächsten Ecke ein Gegner frei. Wechsle deshalb möglichst nicht unmittelbar vor einem gegnerischen Standard.

Wer herauskommt, bekommt deine Hand und einen freundlichen Satz. Die Begründung hat Zeit. Nimm niemanden direkt nach einem groben Fehler vom Platz, wenn es sich vermeiden lässt. Die Demütigung wirkt länger als der Nutzen, und zwar bei allen, die zusehen.

## Einem Rückstand nachlaufen

Erhöhe das Risiko in Stufen. Etwa zwanzig Minuten vor Schluss greift ihr früher an und bringt frische Kräfte für die Flügel. Zehn Minuten vor Schluss kommt eine zweite Spitze, dafür geht ein Sechser oder ein Verteidiger. Erst in den letzten Minuten rückt ein großer Innenverteidiger nach vorn.

Mehr Stürmer bedeuten nicht von selbst mehr Chancen. Jemand muss ihnen den Ball bringen, und jemand muss die Abpraller aufsammeln. Lass deshalb immer einen Spieler vor dem Strafraum und die Flügel besetzt. Erinnere daran, dass Eile etwas anderes ist als Hast: schnell zum Einwurf laufen, aber den Pass sauber spielen.

## Eine Führung über die Zeit bringen

Der häufigste Fehler ist der Rückzug an den eigenen Strafraum. Dann kommt jeder geklärte Ball sofort zurück. Haltet die Abstände eng, aber schiebt nach jeder Befreiung gemeinsam heraus, und lasst einen schnellen Spieler vorn, der zwei Verteidiger bindet. Ein frischer Stürmer, der die Aufbauspieler stört, verteidigt oft besser als ein fünfter Abwehrspieler.

Vermeidet Fouls in Strafraumnähe und haltet den Ball, wenn ihr ihn habt, am liebsten weit weg vom eigenen Tor. Auf vorgetäuschte Verletzungen und weggeschlagene Bälle verzichtet ihr. Was du in der neunzigsten Minute duldest, hast du deiner Mannschaft beigebracht.

In Unterzahl stellst du zwei enge Reihen und eine Spitze auf, zu zehnt also ein 4-4-1, und überlässt dem Gegner die Außenbahnen. In Überzahl macht ihr das Feld breit und lasst ihn laufen. Übt beides gelegentlich im Abschlussspiel, dann genügt am Sonntag ein Stichwort.`,
};

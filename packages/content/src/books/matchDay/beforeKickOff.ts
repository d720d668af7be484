import type { Chapter } from "../book";

export const beforeKickOff: Chapter = {
  title: "Die Stunde vor dem Anpfiff",
  markdown: `Die letzte Stunde soll die Spieler aus ihrem Alltag ins Spiel bringen. Einer kommt von der Nachtschicht, einer vom Familienfrühstück, einer hat vor Aufregung kaum geschlafen. Ein fester Ablauf hilft allen dreien. Wenn jede Woche dasselbe zur selben Zeit geschieht, muss niemand nachdenken oder nachfragen, und auch das Spitzenspiel fühlt sich ein wenig an wie immer.

## Ein Zeitplan

Für ältere Jugendliche und Erwachsene kannst du so rechnen:

- **60 Minuten vorher:** Treffen, Begrüßung, Umziehen. Du führst die kurzen Einzelgespräche.
- **45 Minuten vorher:** Aufstellung und Matchplan in der Kabine.
- **35 Minuten vorher:** Aufwärmen auf dem Platz.
- **10 Minuten vorher:** Trinken, Trikots, Schienbeinschoner, letzter Gang zur Toilette.
- **3 Minuten vorher:** Kreis, letzter Satz, hinaus.

Kinder treffen sich eine halbe Stunde vorher, das reicht. Sie brauchen ein Fangspiel, ein paar Torschüsse und einen Satz von dir. Wer sie eine Stunde lang beschäftigt, hat ihre beste Zeit vor dem Anpfiff verbraucht.

Die letzte größere Mahlzeit liegt am besten etwa drei Stunden zurück und besteht aus Vertrautem, das nicht schwer im Magen liegt. Bei frühem Anstoß genügt ein leichtes Frühstück. Ein paar Bananen in deiner Tasche helfen denen, die ohne gekommen sind.

## Dein Rundgang

Geh gleich nach der Ankunft über den Platz. Sind die Tore gesichert und die Netze heil? Gibt es Löcher, Pfützen oder Scherben? Wie springt der Ball, woher kommt der Wind, wo wird die Sonne in der zweiten Halbzeit stehen? Finde auf fremden Anlagen heraus, wie ein Rettungswagen ans Feld kommt und ob es einen Defibrillator gibt.

Begrüße den anderen Trainer und den Schiedsrichter, klärt die Trikotfarben und erledigt den Spielbericht. Diese zwei Minuten Freundlichkeit zahlen sich aus. Mit jemandem, dem man die Hand gegeben hat, lässt sich eine strittige Szene später leichter besprechen.

## Die Ansprache

Fünf Minuten sind genug. Warte, bis alle sitzen und die Musik aus ist. Beginne mit der Aufstellung, denn vorher hört dir ohnehin niemand zu. Zeig sie an der Tafel und nenne auch die Ersatzspieler mit Namen. Dann folgen höchstens drei Punkte: einer für das Spiel mit Ball, einer für das Spiel gegen den Ball und einer für die ersten Minuten.

Das kann so klingen: Wir haben drei Wochen lang Steil und Klatsch geübt, heute will ich es sehen. Erster Blick in die Spitze, die Achter rücken nach. Wenn die den Ball haben, warten wir an der Mittellinie, und beim Pass nach außen gehen wir alle. In den ersten fünf Minuten spielen wir einfach und reden viel. Wenn ein Steilpass hängen bleibt, geht das auf mich. Holt ihn euch zurück und spielt den nächsten.

Lass danach einen Spieler wiederholen, was das Signal zum Pressing ist. So merkst du, ob es angekommen ist. Hinweise, die nur einen betreffen, gibst du ihm allein, etwa auf dem Weg zum Platz.

## Den Ton treffen

Schau dir die Gesichter an, bevor du sprichst. Vor einem Derby oder Endspiel sind die meisten schon angespannt genug. Dann brauchen sie Ruhe, einfache Aufgaben und vielleicht etwas zum Lachen. Gegen den Tabellenletzten fehlt eher die Spannung. Dann hilft ein forderndes Ziel, etwa fünf Ballgewinne in der gegnerischen Hälfte in der ersten Viertelstunde.

Gegen einen übermächtigen Gegner bleibst du ehrlich. Sag, dass die anderen oft den Ball haben werden und dass das zum Plan gehört. Teile das Spiel in Viertelstunden, die ihr einzeln bestehen wollt. Mach den Gegner nie verächtlich und fordere niemanden auf, ihm wehzutun. Und spiel keine Rolle. Wenn du ein ruhiger Mensch bist, wirkt ein ruhiger Satz von dir stärker als geliehenes Gebrüll.

## Das Aufwärmen

Zwanzig bis fünfundzwanzig Minuten in vier Stufen genügen. Zuerst lockeres Laufen mit Beweglichkeit, Ausfallschritten und kleinen Sprüngen. Dann Pässe zu zweit oder zu dritt über wachsende Entfernungen, damit sich alle an den Boden gewöhnen. Es folgt ein kurzes Spiel auf Ballbesitz mit echten Zweikämpfen, zwei- oder dreimal neunzig Sekunden. Zum Schluss macht jeder, was er gleich braucht: Die Verteidiger klären einige lange Bälle, die Angreifer schließen ab, und alle sprinten drei- oder viermal kurz an.

Der Torwart bekommt einen eigenen Partner und Bälle, die er halten kann. Er soll mit einem sicheren Gefühl ins Spiel gehen und nicht zwanzigmal hinter sich gegriffen haben. Bei Hitze kürzt du das Programm und suchst Schatten. Bei Kälte hältst du die Pause bis zum Anpfiff so kurz wie möglich.

Zieh aus dem Aufwärmen keine Schlüsse auf das Spiel. Achte nur darauf, ob jemand unrund läuft oder auffallend still ist, und geh zu ihm hin. Einem nervösen Spieler hilft eine kleine erste Aufgabe mehr als der Rat, locker zu bleiben. Im Kreis sagst du dann nichts Neues mehr. Das letzte Wort darf dem Kapitän gehören.`,
};

import type { Chapter } from "../book";

export const goals: Chapter = {
  title: "Schwerpunkt Tore",
  markdown: `Tore sind der Grund, warum deine Spieler mit dem Fußball angefangen haben. Trotzdem kommt der Abschluss im Training oft zu kurz. Es wird auf Ballhalten gespielt, auf Linien und durch Hütchen, und wenn endlich geschossen wird, stehen vierzehn Leute in einer Reihe. Im vierten Schwerpunkt drehst du das um. Jede Form endet mit einem Abschluss, und jeder Spieler, auch der Innenverteidiger, kommt an einem Abend auf viele Versuche.

Zum Toreschießen gehören drei Dinge: in eine gute Position kommen, die passende Lösung wählen und den Ball sauber treffen. Das klassische Schusstraining übt nur das letzte. Im Spiel scheitern Angreifer aber mindestens ebenso oft an den ersten beiden.

## Gute Positionen

Ein Schuss aus zehn Metern vor der Tormitte ist viel aussichtsreicher als einer aus fünfundzwanzig Metern oder aus spitzem Winkel. Das weiß jeder, und doch hilft es, diesen Raum sichtbar zu machen. Markiere mit flachen Scheiben die Zone zwischen Torraum und Strafraumkante, etwa so breit wie der Torraum. Eure Angriffe haben das Ziel, den Ball und mindestens zwei Spieler dorthin zu bringen.

Zwei Wege führen besonders verlässlich hinein. Der eine ist der Pass hinter die Abwehr nach Steil und Klatsch. Der andere ist der Durchbruch am Flügel mit flachem Rückpass. In beiden Fällen kommt es auf den Zeitpunkt an. Wer zu früh im Strafraum steht, wird gedeckt. Wer im Lauf ankommt, ist kaum zu verteidigen. Bei Hereingaben besetzt ihr drei Räume: den kurzen Pfosten, den langen Pfosten und den Rückraum.

## Die passende Technik

- **Innenseite** für alles in Tornähe. Sie ist genau, und bei einer scharfen Hereingabe genügt es, den Fuß fest hinzuhalten.
- **Spann** für größere Entfernungen. Die Fußspitze zeigt nach unten, das Gelenk ist fest, das Knie kommt über den Ball.
- **Innenspann** für den gedrehten Ball in die lange Ecke, wenn der Angreifer von außen nach innen zieht.
- **Pike, Heber oder Umspielen**, wenn keine Zeit bleibt oder der Torwart weit herauskommt. Schön muss ein Tor nicht sein.

Fliegen die Bälle regelmäßig über das Tor, schau auf das Standbein. Meist steht es zu weit hinter dem Ball, und der Oberkörper kippt zurück. Gib pro Spieler nur einen Hinweis und lass ihn dann zehnmal probieren. Kopfballübungen gibt es bis zur U11 nicht. Danach führst du sie behutsam ein, mit leichten Bällen, wenigen Wiederholungen und nach den Empfehlungen deines Verbands.

## Vier Formen mit vielen Abschlüssen

**Zwei Tore, zwei Gruppen.** Die Tore stehen sich in dreißig Metern Abstand gegenüber, neben jedem startet eine kleine Gruppe. Beide spielen gleichzeitig und seitlich versetzt einen Doppelpass mit einem Anspieler und schießen auf das gegenüberliegende Tor. Der Schütze holt seinen Ball und stellt sich dort an. Nach fünf Minuten wechselt die Seite, damit der andere Fuß drankommt.

**Schießen und verteidigen.** Ein Angreifer dribbelt an und schließt ab. Im selben Moment startet von der anderen Seite der nächste, und der Schütze wird zum Verteidiger. So geht es ohne Pause weiter. Die Spieler lernen, unter Druck früh zu schießen und nach dem Abschluss sofort umzuschalten.

**Rückpass von der Grundlinie.** Ein Außenspieler wird steil geschickt, zwei Angreifer laufen gegen einen Verteidiger in den Strafraum. Einer zieht zum kurzen Pfosten, der andere bremst ab und bleibt im Rückraum. Der Außenspieler hebt den Kopf und bedient den, dem der Verteidiger nicht folgt. Später spielt ihr drei gegen zwei.

**Doppelter Strafraum.** Vier gegen vier mit Torhütern auf gut dreißig Metern Länge. Ein drittes Team steht als Anspieler außen. Jeder Angriff beginnt beim Torwart, Abstauber zählen doppelt, und nach zwei Minuten wird gewechselt. Hier entstehen die unordentlichen Szenen, aus denen am Wochenende viele Tore fallen.

## Denk an die Torhüter

Für deine Torhüter ist dieser Schwerpunkt Schwerstarbeit. Gib ihnen ein eigenes Aufwärmen mit Fangen und Fallen, bevor der erste harte Schuss kommt. Der nächste Schütze startet erst, wenn der Torwart wieder steht. Vollspannschüsse aus fünf Metern haben in einer Übung nichts verloren. Lass auch die Torhüter punkten, etwa für jeden festgehaltenen Ball, dann wird aus der Schießbude ein Wettkampf. Und prüfe vor jeder Einheit, ob die beweglichen Tore gegen Umkippen gesichert sind.

## Der Kopf schießt mit

Jeder Stürmer hat Wochen, in denen nichts hineingeht. Gefährlich wird das erst, wenn er aufhört, in die guten Räume zu laufen, oder in bester Lage noch einmal querlegt. Lobe deshalb den Laufweg und den Entschluss. Wer drei Chancen vergibt, hat sich dreimal richtig bewegt. Liegestütze für Fehlschüsse erreichen das Gegenteil: Sie machen aus einer Gelegenheit eine Bedrohung.

Zähl am Spieltag die Abschlüsse aus eurer markierten Zone. Steigt diese Zahl über mehrere Spiele, seid ihr auf dem richtigen Weg, auch wenn die Ergebnisse noch etwas hinterherhinken.`,
};

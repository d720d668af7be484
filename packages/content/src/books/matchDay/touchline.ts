import type { Chapter } from "../book";

export const touchline: Chapter = {
  title: "An der Seitenlinie",
  markdown: `Mit dem Anpfiff gehört das Spiel den Spielern. Deine Aufgabe ist jetzt eine, die auf dem Platz niemand übernehmen kann: das Ganze zu sehen. Das gelingt nur, wenn du nicht jeden Ball mitspielst. Wer ununterbrochen ruft, beobachtet nicht, und seine Stimme wird für die Mannschaft zum Hintergrundgeräusch, das auch dann keiner mehr hört, wenn es einmal wichtig ist.

## Die ersten zehn Minuten

Nimm dir vor, am Anfang nur zu schauen und zu ermutigen. Beantworte dabei der Reihe nach ein paar Fragen. Wie steht der Gegner, und wo beginnt er anzugreifen? Wer ist bei uns im Aufbau frei? Wer ist bei ihnen frei? Gibt es ein direktes Duell, in dem einer von uns klar unterlegen ist? Und tun wir, was wir uns vorgenommen haben?

Lös dafür den Blick vom Ball. Wenn ihr angreift, schau auf eure Abwehr: Ist sie nachgerückt, und wer kümmert sich um den Stürmer, der vorn geblieben ist? Wenn ihr verteidigt, schau auf die ballferne Seite und auf den Abstand zwischen den Ketten. Gegentore kündigen sich meistens dort an, wo der Ball noch nicht ist.

## Muster statt Einzelfälle

Ein Fehlpass ist ein Fehlpass. Erst wenn dasselbe dreimal geschieht, hast du ein Thema. Teile einen Zettel in zwei Spalten, mit Ball und gegen den Ball, und notiere Stichworte mit der Minute. Schreib auch auf, was gelingt. Zur Pause siehst du dann, was sich häuft, und redest nicht nur über die letzte Szene, die dich geärgert hat.

Such die Ursache einen Schritt früher. Wenn dein Außenverteidiger ständig überlaufen wird, liegt es vielleicht daran, dass ihm niemand hilft oder dass der Passgeber in aller Ruhe zielen darf. Frag dich außerdem, ob der Spieler nicht weiß, was er tun soll, ob er es nicht kann oder ob er müde ist. Nur im ersten Fall nützt ein Zuruf. Im zweiten braucht er Unterstützung, im dritten eine Pause.

## Zurufe, die ankommen

Ein brauchbarer Zuruf besteht aus einem Namen und einer Handlung: „Lena, fünf Meter einrücken.“ Er kommt in einer Unterbrechung oder gilt einem Spieler, der weit vom Ball entfernt ist. Den Ballführenden lässt du in Ruhe. Benutze die Wörter, die ihr aus dem Training kennt. „Aufwachen“ und „Mehr Einsatz“ teilen nur mit, dass du unzufrieden bist.

Die andere Seite des Platzes erreichst du kaum. Hol dir in einer Pause den nächsten Spieler heran und lass ihn die Nachricht weitertragen. Sprich mit deinem Co-Trainer ab, dass nur einer von euch Anweisungen gibt. Der andere beobachtet einen Mannschaftsteil oder führt die Strichliste für euer Spielziel.

Vergiss das Loben nicht, vor allem für Arbeit, die sonst keiner sieht: den Lauf, der einen Raum öffnet, den Sprint zurück, das Kommando. Bei Kindern sollte das fast alles sein, was von dir zu hören ist.

## Dein Körper spricht mit

Nach einem Fehler schauen Spieler zur Bank. Abwinken, Kopfschütteln und Wegdrehen sind über den ganzen Platz zu erkennen. Auch was du halblaut zu den Ersatzspielern sagst, bleibt nicht dort. Sie lernen daraus, wie du über sie redest, wenn sie spielen. Such dir einen festen Standort, atme nach einer ärgerlichen Szene einmal lang aus und schreib etwas auf, bevor du etwas sagst.

Nach einem Gegentor braucht die Mannschaft keine Schuldfrage, sondern die nächste Aufgabe. Vereinbart dafür einen Ablauf: kurz zusammenkommen, einer sagt einen Satz, und die nächsten zwei Minuten spielt ihr einfach und eng beieinander. Nach einem eigenen Tor gilt übrigens dasselbe, denn auch Jubel macht unaufmerksam.

## Der Schiedsrichter

Der Schiedsrichter ist in unteren Klassen meist allein. Er muss Abseits aus einem Winkel beurteilen, aus dem es niemand sicher sehen kann, und manchmal ist er fünfzehn Jahre alt. Er wird Fehler machen, so wie deine Spieler und du. Dein Protest ändert keine Entscheidung. Er liefert deiner Mannschaft aber eine Ausrede und den Zuschauern die Erlaubnis mitzumachen.

Mach es zur Regel, dass nur der Kapitän mit ihm spricht und alle anderen nach dem Pfiff sofort in ihre Position laufen. Sorgst du dich um die Gesundheit der Spieler, weil es zu hart zugeht, sprich ihn in einer Unterbrechung ruhig an. Wo Kinder ohne Schiedsrichter spielen, entscheiden sie selbst, und beide Trainer helfen nur gemeinsam, wenn es nicht weitergeht.

## Wann du eingreifst

Geh vom kleinen zum großen Mittel. Zuerst erinnerst du an den Plan. Dann änderst du den Auftrag eines Spielers. Danach lässt du zwei die Position tauschen oder verschiebst die Höhe, auf der ihr angreift. Erst zuletzt wechselst du Personal oder System. Gib jeder Änderung fünf bis zehn Minuten, sonst erfährst du nie, ob sie gewirkt hätte.

Lass dich dabei nicht vom Spielstand täuschen. Man kann gut spielen und durch einen abgefälschten Schuss zurückliegen, und man kann führen, obwohl der Gegner jede Minute durchbricht. Frag dich, wie das Spiel ausgeht, wenn es genau so weiterläuft. Gefällt dir die Antwort, ist Nichtstun gutes Coaching.`,
};

import type { Chapter } from "../book";

export const whyChildrenPlay: Chapter = {
  title: "Warum Kinder zum Fußball kommen",
  markdown: `Frag ein siebenjähriges Kind nach dem Training, wie es war. Es wird dir von seinem Tor erzählen, von seiner Freundin und davon, dass der Ball einmal über den Zaun geflogen ist. Vom Tabellenplatz erzählt es nichts. Kinder kommen, weil sie spielen wollen, weil ihre Freunde da sind und weil es sich großartig anfühlt, etwas zu können, das letzte Woche noch nicht ging. Solange sie das bei dir finden, kommen sie wieder.

Damit ist auch dein wichtigstes Ziel beschrieben. Ob aus einem Kind einmal ein guter Fußballer wird, kann heute niemand wissen. Sicher ist nur, dass es keiner wird, wenn es mit zehn aufhört. Die ehrlichste Bilanz einer Saison im Kinderfußball ist deshalb die Zahl der Kinder, die im nächsten Sommer noch dabei sind.

Dieses Buch begleitet dich von den Bambini bis zum Übergang in die D-Jugend. Es setzt keine Lizenz voraus und keine eigene Fußballkarriere. Mädchen und Jungen sind immer gleichermaßen gemeint, Trainerinnen und Trainer auch. Die Zahlen darin sind Ausgangswerte. Für den Spielbetrieb gelten die Bestimmungen deines Verbands, und die unterscheiden sich von Region zu Region.

## Drei Dinge, die jedes Kind braucht

**Dazugehören.** Ein Kind will merken, dass es auffällt, ob es da ist oder nicht. Das beginnt damit, dass du es mit Namen begrüßt und den Namen richtig aussprichst. Es geht weiter mit einem Leibchen, das passt, und einem Team, in das es nicht als Letztes gewählt wurde. Wer zwei Wochen krank war und hört, dass er gefehlt hat, vergisst das lange nicht.

**Etwas können.** Jedes Kind sollte in jedem Training Erfolge haben, die es selbst als solche erkennt: ein Tor, ein eroberter Ball, ein neuer Trick. Das geschieht nicht von allein. In einem großen Spiel sammeln drei Kinder fast alle Erfolge ein. Du sorgst mit kleinen Teams und passenden Gegnern dafür, dass für jedes etwas übrig bleibt.

**Selbst entscheiden.** Der Schultag ist von Erwachsenen bestimmt. Auf dem Platz darf ein Kind wählen, ob es dribbelt oder schießt, links oder rechts vorbeigeht. Nimm ihm das nicht ab. Gib auch außerhalb des Spiels kleine Wahlmöglichkeiten: den Teamnamen, das Fangspiel zum Anfang, die Entfernung zum Tor.

## Kinder sind keine kleinen Erwachsenen

Vieles, was du aus deiner eigenen Zeit bei den Senioren kennst, passt hier nicht. Kinder brauchen keine Runden zum Warmlaufen, keine Taktiktafel und keine Saisonvorbereitung. Sie rennen, bis sie nicht mehr können, stehen kurz herum und rennen wieder. Sie lernen mehr durch Nachmachen und Ausprobieren als durch Zuhören. Und sie leben im Augenblick: Eine Übung, die heute langweilig ist und sich in drei Jahren auszahlen soll, ist für sie einfach nur langweilig.

Auch ihr Blick auf das Spiel ist ein anderer. Ein Sechsjähriger, der den freien Mitspieler übersieht, ist nicht eigensinnig. Er hat mit dem Ball so viel zu tun, dass für anderes keine Aufmerksamkeit bleibt. Das Abspielen kommt, wenn der Ball ihm gehorcht. Wer es vorher erzwingt, bekommt Kinder, die den Ball loswerden wollen.

## Und das Gewinnen?

Kinder wollen gewinnen, und das dürfen sie auch. Wettkämpfe machen Spaß, und Verlieren will gelernt sein. Schwierig wird es erst, wenn die Erwachsenen das Ergebnis dringender brauchen als die Kinder. Dann steht das größte Kind immer hinten und schlägt den Ball nach vorn, das schnellste steht immer vorn, und das unsicherste sitzt draußen. So gewinnt man in der F-Jugend tatsächlich Spiele. Nur lernt keines der drei Kinder dabei, was es später braucht.

Eine brauchbare Arbeitsteilung lautet: Die Kinder versuchen mit aller Kraft zu gewinnen, und du triffst deine Entscheidungen so, als gäbe es keinen Spielstand. Du wechselst nach Plan, lässt alle überall spielen und freust dich über das mutige Dribbling auch dann, wenn daraus ein Gegentor entsteht.

## Deine Rolle

Du bist Spielleiter, Tröster, Schuhbinder und Vorbild, meist innerhalb derselben Minute. Die Kinder beobachten genau, wie du mit dem Schwächsten sprichst, was du nach einem Gegentor tust und ob du hältst, was du versprichst. Du musst dafür nicht perfekt sein. Pünktlich, freundlich und gerecht reicht sehr weit.

Such dir früh Hilfe. Ein Erwachsener kann etwa sechs bis acht kleine Kinder gut im Blick behalten. Für jedes weitere Feld brauchst du jemanden, der Bälle einrollt und Tränen trocknet, und das kann jede Mutter, jeder Opa und jede ältere Schwester. Frag auch im Verein nach einem Einstiegslehrgang. Dort triffst du Leute mit denselben Fragen.

Nimm dir für den Anfang nur eine Prüfung vor. Geh nach jedem Training im Kopf die Kinder durch und frag dich bei jedem: Hat es heute gelacht, hat es ein Tor geschossen, und habe ich mit ihm gesprochen? Wo du dreimal Nein sagst, fängst du nächste Woche an.`,
};

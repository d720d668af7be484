import type { Chapter } from "../book";

export const ageGroups: Chapter = {
  title: "Was in welchem Alter passt",
  markdown: `Altersklassen sind eine grobe Ordnung. Zwischen dem ältesten und dem jüngsten Kind eines Jahrgangs liegt fast ein Jahr, und in der Entwicklung können es deutlich mehr sein. Lies die folgenden Beschreibungen deshalb als Orientierung. Wenn deine Gruppe gerade erst anfängt, nimm die Inhalte der Stufe darunter, ganz gleich, was auf dem Spielerpass steht.

## Bambini, bis zur U7: Ich und der Ball

Die Jüngsten wollen sich bewegen und leben in Geschichten. Sie können einer Erklärung nur wenige Sätze lang folgen, verwechseln die Spielrichtung und bleiben mitten im Angriff stehen, weil ein Hubschrauber vorbeifliegt. Ein Team ist für sie noch eine ziemlich blasse Idee. Der Ball dagegen ist sehr wirklich, und sie möchten ihn behalten.

Gib also jedem Kind einen. Etwa die Hälfte der Zeit gehört dem vielseitigen Bewegen: laufen, hüpfen, rollen, klettern, werfen und fangen. Die andere Hälfte gehört dem Dribbeln, Schießen und kleinen Spielen. Gespielt wird zu zweit oder zu dritt auf Minitore und ohne Torwart. Fünfundvierzig bis sechzig Minuten einmal pro Woche genügen. Positionen, Passfolgen und Einwürfe kannst du vergessen.

Ein gutes Zeichen am Ende dieser Stufe: Das Kind kann mit dem Ball losfahren, anhalten und die Richtung ändern, es weiß, auf welches Tor es spielt, und es bleibt auch ohne Mama an der Hand auf dem Platz.

## F-Jugend, U8 und U9: Ich, der Ball und der Gegner

Jetzt wollen Kinder sich messen. Sie zählen jedes Tor, achten streng auf Gerechtigkeit und ahmen nach, was sie bei Größeren sehen. Dein Urteil wiegt schwer, ein beiläufiger Tadel kann einen ganzen Abend verderben. Der Blick löst sich allmählich vom Ball, und die ersten absichtlichen Pässe tauchen auf.

Das große Thema ist das 1 gegen 1. Zeig einfache Finten, lass viel schießen und beide Füße ausprobieren. Gespielt wird mit drei bis fünf Kindern pro Team, teils auf vier Minitore, teils schon auf Tore mit wechselndem Torwart. Das Training dauert sechzig bis fünfundsiebzig Minuten. An Taktik reichen zwei Gedanken: Wenn wir den Ball haben, wollen alle ein Tor schießen. Wenn die anderen ihn haben, wollen ihn alle zurück.

Am Ende dieser Stufe traut sich das Kind, einen Gegner anzudribbeln, und es bemerkt wenigstens manchmal, dass ein Mitspieler besser steht.

## E-Jugend, U10 und U11: Wir und der Ball

Viele Kinder lernen nun neue Bewegungen erstaunlich schnell. Sie können sich länger konzentrieren, üben freiwillig an einem Trick und verstehen, warum es sich lohnt, vom Ball wegzulaufen. Zugleich vergleichen sie sich genauer. Sie wissen, wer gut ist, und wer sich für schlecht hält, beginnt sich zu verstecken.

Nimm jetzt den ersten Kontakt, das Passen und das Freilaufen dazu, am besten in Überzahlspielen wie 2 gegen 1 und 3 gegen 2. Das Dribbling bleibt trotzdem erwünscht. Gespielt wird mit fünf bis sieben Kindern pro Team. Es gibt eine einfache Raumaufteilung mit hinten, vorn, links und rechts, durch die alle wandern. Zwei Einheiten von fünfundsiebzig bis neunzig Minuten sind üblich.

Auch hier gibt es weder einen Intervallblock noch Kopfballübungen. Die Ausdauer kommt aus den Spielen, und der Ball bleibt meistens am Boden.

## D-Jugend, U12 und U13: der Übergang

Mit dem Spiel zu neunt wird das Feld größer, und das Abseits wird zum Thema. Die Kinder können über das Spiel nachdenken und wollen Gründe hören. Jetzt lassen sich Doppelpass, Absichern und das Spiel über den Dritten erarbeiten. Bei manchen beginnt die Pubertät, bei Mädchen meist früher, und die körperlichen Unterschiede wachsen.

Erste kurze Intervalle sind möglich, als kleine Spiele mit Ball: vier bis sechs Durchgänge von ein bis zwei Minuten mit gleich langer Pause und nicht innerhalb von 48 Stunden vor oder nach einem Spiel. Nötig sind sie nicht, wenn dein Training ohnehin lebhaft ist. Jedes Kind sollte weiterhin mindestens zwei verschiedene Positionen kennen.

## Das passende Material

Ein zu schwerer Ball tut weh und verdirbt die Technik, weil das Kind ihn nur mit der Pike vom Fleck bekommt. Für die Jüngsten eignen sich leichte Bälle der Größe drei, später der Größe vier. Welche Gewichte im Spielbetrieb gelten, sagt dir dein Verband. Pump die Bälle nicht steinhart auf, besonders im Winter.

Außerdem brauchst du Hütchen in mehreren Farben, Leibchen in Kindergröße und so viele kleine Tore, wie du bekommen kannst. Stangen oder Hütchen tun es zur Not auch, aber ein Netz, das zappelt, ist für ein Kind etwas anderes. Steht ein Jugendtor im Training der Kleinen, sollte der Torwart die Latte erreichen können. Sonst lernen die Schützen nur, dass hohe Bälle immer drin sind.

Widersteh der Versuchung, Stufen zu überspringen. Eine F-Jugend, die feste Positionen hält und brav abspielt, sieht für Zuschauer reif aus. Die Zeit, in der Kinder unbekümmert dribbeln lernen, lässt sich später aber nur schwer nachholen.`,
};

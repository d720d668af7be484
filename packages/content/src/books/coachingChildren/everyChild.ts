import type { Chapter } from "../book";

export const everyChild: Chapter = {
  title: "Jedem Kind gerecht werden",
  markdown: `In deiner Gruppe steht das Kind, das jeden Nachmittag im Garten schießt, neben dem, das nur mitgekommen ist, weil der beste Freund hier spielt. Eines redet ununterbrochen, eines hat seit August kein Wort gesagt. Gerecht bist du nicht, wenn alle dasselbe bekommen, sondern wenn jedes eine Aufgabe hat, an der es wachsen kann, und gleich viel von deiner Aufmerksamkeit.

## Anfänger

Wer neu ist, braucht vor allem Zeit am Ball, und genau die nehmen ihm die Geübten im Spiel weg. Lass Anfänger deshalb regelmäßig gegeneinander spielen, auf einem eigenen Feld, das du nicht als das schlechte kennzeichnest. In gemischten Spielen helfen kleine Vorteile: Beim Eindribbeln müssen die Gegner Abstand halten, oder es gibt an der Seite eine Zone, in der niemand angegriffen werden darf.

Gib jedem neuen Kind für die ersten Wochen einen Paten aus der Mannschaft an die Seite, der ihm zeigt, wo die Bälle liegen und wie euer Schlachtruf geht. Sorg dafür, dass es am ersten Tag ein Tor schießt. Das lässt sich einrichten.

## Die Starken

Auch das Kind, dem alles gelingt, hat Anspruch auf Herausforderung. Wenn es jede Woche durch alle hindurchläuft, lernt es nichts mehr. Lass es in Unterzahl spielen, gegen den stärksten Gegner oder mit einem Geheimauftrag: Heute legst du drei verschiedenen Kindern ein Tor auf. Verbiete ihm nicht das Dribbeln, denn das ist seine Stärke. Mach es ihm nur schwerer.

Ein gelegentliches Training beim älteren Jahrgang kann guttun, wenn das Kind es selbst möchte und seine Freunde behält. Sei dagegen sparsam mit Prophezeiungen. Wer mit acht als kommender Profi gilt, trägt eine Last, und die Regeln der Gruppe gelten für ihn wie für alle.

## Der Geburtsmonat spielt mit

Ein Kind, das im Januar geboren ist, hat einem Dezemberkind desselben Jahrgangs fast ein Jahr voraus. Es ist meist größer, schneller und verständiger. Leicht hält man diesen Vorsprung für Begabung, gibt ihm mehr Spielzeit und mehr Lob, und nach zwei Jahren ist es dann tatsächlich besser. Schreib dir die Geburtsmonate neben die Namen und schau auf die Liste, bevor du Teams einteilst. Achte bei den Jüngsten auf Einfälle, Ballgefühl und Lerntempo, nicht auf gewonnene Laufduelle.

## Stille und wilde Kinder

Schüchterne Kinder machen keinen Ärger und werden darum leicht übersehen. Dräng sie nicht in den Mittelpunkt. Sprich sie nebenbei an, lass sie mit einem vertrauten Kind zusammen spielen und lobe leise. Wer erst einmal zuschauen möchte, darf das. Eine kleine Aufgabe wie das Verteilen der Hütchen ist oft die Brücke aufs Feld.

Sehr unruhige Kinder brauchen kurze Ansagen, einen Platz in deiner Nähe und möglichst keine Wartezeit. Kündige Wechsel vorher an: noch zwei Angriffe, dann kommen wir zusammen. Stell keine Diagnosen. Frag lieber die Eltern, was zu Hause und in der Schule hilft. Das gilt ebenso für Kinder mit einer Behinderung oder einer chronischen Krankheit. Meist genügen kleine Anpassungen, und das Kind selbst weiß oft am besten, welche.

## Mädchen und Jungen

Im Kindesalter können Mädchen und Jungen gut zusammen spielen. Achte darauf, dass Mädchen ebenso oft angespielt werden, vorn stehen und etwas vormachen dürfen. Sprich die Gruppe nicht mit „Jungs“ an, wenn sie nicht nur aus Jungen besteht, und lass abfällige Sprüche nie durchgehen. Kümmere dich um eine eigene Möglichkeit zum Umziehen, und halte die Besprechung erst, wenn alle wieder beisammen sind. Manche Mädchen fühlen sich in einem reinen Mädchenteam wohler. Gut ist, wenn sie wählen können.

## Wenn ein Kind aufhören möchte

Manchmal verliert ein Kind die Lust, obwohl du vieles richtig machst. Frag es in Ruhe, was ihm am Training gefällt und was nicht, und frag auch die Eltern. Steckt ein Streit dahinter, Angst vor harten Schüssen oder zu wenig Spielzeit, kannst du etwas ändern. Möchte es einfach lieber klettern oder Schlagzeug spielen, dann lass es ohne schlechtes Gewissen ziehen. Verabschiede es vor der Gruppe, bedank dich für die gemeinsame Zeit und sag ihm, dass es jederzeit wiederkommen darf. Wer im Guten geht, findet den Weg zurück viel leichter.

## Sprache und Geld

Ein Kind, das noch wenig Deutsch spricht, kommt im Fußball schnell mit, wenn du vormachst und mit Farben arbeitest. Lass es nicht als Erstes starten, dann kann es abschauen. Schreib den Eltern kurze, einfache Nachrichten mit Ort und Uhrzeit.

Nicht jede Familie kann Schuhe, Trainingsanzug und Ausflug bezahlen, und kaum eine sagt das von sich aus. Eine Tauschkiste für zu klein gewordene Schuhe hilft allen, ohne jemanden bloßzustellen. Erkundige dich im Verein nach Zuschüssen und erwähne sie vor der ganzen Elternschaft, damit niemand fragen muss.

## Spielzeit ist Lernzeit

Am Spieltag zeigt sich, ob du das alles ernst meinst. Jedes Kind, das mitfährt, spielt mindestens die Hälfte der Zeit, und über die Saison spielen alle ungefähr gleich viel. Melde lieber ein Team mehr, als fünf Kinder an den Rand zu stellen. Schreib die Wechsel vorher auf, denn im knappen Spiel entscheidet dein Bauch zuverlässig gegen die Schwächeren.

Lass auch die Rollen wandern: anfangen, im Tor stehen, vorn spielen, die Kapitänsbinde tragen. Eine einfache Strichliste genügt. Und wenn ein Kind seltener kommt, frag freundlich nach. Manchmal steckt nur der Schwimmkurs dahinter. Manchmal aber hat es den Eindruck gewonnen, dass es auf seine Anwesenheit nicht ankommt, und dann kannst du mit einem einzigen Anruf viel ändern.`,
};

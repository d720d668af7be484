import type { Chapter } from "../book";

export const lineUp: Chapter = {
  title: "Aufstellung und Bank",
  markdown: `Keine deiner Entscheidungen wird so genau beobachtet wie die Aufstellung. Für dich ist sie eine Lösung für neunzig Minuten. Für jeden Spieler ist sie eine Auskunft darüber, was du von ihm hältst. Du wirst es nie allen recht machen. Erreichen kannst du aber, dass jeder versteht, wie die Entscheidung zustande kommt.

## Maßstäbe vor Namen

Leg vor der Saison fest, was zählt, und sag es laut. In den meisten Amateurteams sind es drei Dinge: Trainingsbeteiligung, Leistung und Verhalten in der Gruppe. Entscheide auch, was im Zweifel schwerer wiegt. Der Ernstfall kommt bestimmt: Dein bester Stürmer hat zwei Wochen ohne Absage gefehlt, und es geht gegen den Nachbarort. Stellst du ihn auf, kennt die Mannschaft deine wirklichen Regeln.

Führe eine Anwesenheitsliste, statt dich auf dein Gefühl zu verlassen, und unterscheide nach Gründen. Wer Spätschicht hat oder für eine Prüfung lernt, ist nicht unzuverlässig. Im Jugendbereich verschiebt sich das Gewicht zur Ausbildung: Jeder im Kader bekommt nennenswerte Spielzeit. Bei Kindern spielen alle ungefähr gleich viel, mindestens aber die Hälfte, und die Positionen wechseln.

## Die Grundordnung

Wähl eine Formation, die ihr aus dem Training kennt, und bleib eine Weile dabei. Zu fünft bietet sich vor dem Torwart die Raute an, also 1-2-1. Zu siebt ist das 2-3-1 verbreitet, weil es Breite und Dreiecke schafft. Zu neunt führt das 3-2-3 gut zum großen Feld hin, das 3-3-2 ist etwas kompakter.

Zu elft ist das 4-4-2 am leichtesten zu erklären. Das 4-2-3-1 sichert das Zentrum und gibt einem Spielmacher Freiheit. Das 4-3-3 passt, wenn du schnelle Flügelspieler hast und früh angreifen willst. Eine Dreierkette lohnt sich nur mit zwei sehr laufstarken Außenspielern. Keine dieser Ordnungen ist von sich aus offensiv oder defensiv. Das entscheiden die Spieler, die du hineinstellst, und die Höhe, auf der ihr verteidigt.

## Von der Achse nach außen

Besetze zuerst die Mitte: Torwart, einen Innenverteidiger, einen Sechser und eine Spitze. Hier brauchst du Verlässlichkeit und mindestens zwei Spieler, die reden. Denk danach in Paaren. Neben den kopfballstarken, langsamen Verteidiger gehört ein schneller. Neben den Sechser, der gern nach vorn geht, gehört einer, der bleibt. Hinter einem Flügelspieler, der ungern zurückläuft, sollte nicht dein unerfahrenster Außenverteidiger stehen.

Fällt jemand aus, ändere möglichst nur diese eine Position. Wer drei Spieler verschiebt, um eine Lücke zu schließen, hat am Ende vier, die auf ungewohntem Platz stehen. Einen Neuling stellst du neben einen ruhigen, erfahrenen Mitspieler und gibst ihm zwei einfache Aufträge, einen mit Ball und einen ohne.

Prüfe die fertige Aufstellung mit drei Fragen. Wer läuft bei uns in die Tiefe? Wer sichert, wenn wir angreifen? Wer gewinnt bei gegnerischen Ecken den ersten Ball? Fällt dir zu einer Frage kein Name ein, hast du vielleicht die elf Besten aufgestellt, aber noch keine Mannschaft.

## Das Gespräch mit denen, die draußen sitzen

Wer mit einem Startplatz rechnen durfte und ihn nicht bekommt, erfährt das von dir, bevor es alle hören. Nimm ihn kurz zur Seite und komm sofort zur Sache. Das kann so klingen: Du fängst heute draußen an. Ich will rechts mehr Tempo gegen ihren Außenverteidiger. Ich plane dich für die zweite Halbzeit im Zentrum ein, schau dir bitte ihre Acht an.

Nenne den wahren Grund, auch wenn ein erfundener bequemer wäre. Rede nicht schlecht über den Mitspieler und versprich nur, was du auch bei knappem Spielstand halten wirst. Erwarte keine Zustimmung. Enttäuschung ist erlaubt, solange sie nicht an der Mannschaft ausgelassen wird. Für ein längeres Gespräch bietest du das nächste Training an.

## Wechsel vorausplanen

Schreib zur Aufstellung gleich dazu, wer für wen kommen kann und ungefähr wann. Berücksichtige, wer nach einer Pause noch keine volle Spielzeit schafft und wer zuletzt wenig gespielt hat. Prüfe, wie viele Wechsel eure Liga erlaubt und ob Ausgewechselte zurückkehren dürfen.

Bei Kindern machst du einen festen Plan mit gleich langen Abschnitten. Bei neun Kindern, sieben Plätzen und fünfzig Minuten stehen jedem knapp neununddreißig Minuten zu. Wechselst du alle zehn Minuten zwei Kinder, pausiert jedes einmal und eines zweimal. Das ist nächste Woche ein anderes. Gib den Plan einem Helfer mit Uhr und lass ihn auch dann gelten, wenn es spannend wird.

## Kapitän und feste Aufgaben

Der Kapitän muss nicht der Beste sein. Er sollte nach einem Gegentor den Kopf oben behalten, vernünftig mit dem Schiedsrichter sprechen und dir auch Unangenehmes sagen können. Bestimme gleich einen Vertreter. Bei Kindern wandert die Binde von Spiel zu Spiel.

Leg außerdem fest, wer Elfmeter, Ecken und Freistöße schießt, jeweils mit Ersatz, wer die Mauer stellt und wer bei eigenen Ecken hinten bleibt. Häng den Zettel in die Kabine. Zwei Spieler, die sich vor einem Strafstoß um den Ball streiten, sind ein Versäumnis des Trainers. Veröffentliche die Aufstellung erst, wenn die Mannschaft sie kennt. Niemand sollte aus dem Netz erfahren, dass er auf der Bank sitzt.`,
};

import type { Chapter } from "../book";

export const setPiecesAndEmergencies: Chapter = {
  title: "Standards und Ernstfälle",
  markdown: `Zwei Arten von Situationen lassen sich fast vollständig vorbereiten, weil das Spiel in ihnen stillsteht. Die einen kommen jede Woche dutzendfach vor: Ecken, Freistöße und Einwürfe. Die anderen hoffentlich nie: schwere Verletzungen, Unwetter und Gewalt. Für beide gilt dasselbe. Wer vorher weiß, was er zu tun hat, handelt schneller und ruhiger.

## Ecken

Für eigene Ecken genügen zwei Varianten. Bei der ersten starten drei Spieler gemeinsam vom Elfmeterpunkt zum kurzen Pfosten, ins Zentrum und zum langen Pfosten, und der Ball kommt scharf in den ersten dieser Räume. Bei der zweiten spielt ihr kurz und legt flach zurück. In beiden Fällen wartet einer an der Strafraumkante, und hinten bleibt einer mehr, als der Gegner vorn lässt. Kinder führen Ecken kurz aus oder dribbeln ein, dann muss niemand köpfen.

Beim Verteidigen hat sich eine Mischung bewährt. Zwei Spieler bewachen Räume, nämlich den kurzen Pfosten und die Mitte vor dem Tor. Drei oder vier übernehmen die gefährlichsten Gegner, einer sichert den Rückraum. Der Torwart ruft laut, wenn er kommt. Nach der Abwehr rücken alle zusammen heraus. Vergib diese Aufgaben an Positionen, damit sie jeden Wechsel überstehen.

## Freistöße, Einwürfe, Elfmeter

Bei Freistößen des Gegners in Tornähe bestimmt der Torwart die Mauer, je zentraler der Ball liegt, desto mehr Spieler stehen darin. Bei Flanken aus dem Halbfeld haltet ihr eine gemeinsame Linie und lasst euch erst fallen, wenn der Schütze anläuft. Bei eigenen Freistößen lohnt immer der Blick, ob es schnell geht, solange der Gegner noch diskutiert.

Der Einwurf ist der häufigste Standard und der am wenigsten geübte. Zwei Spieler bewegen sich gegenläufig, einer kommt, einer geht, und der Ball wird so auf den Fuß geworfen, dass er sich verarbeiten lässt. Oft ist der Einwerfer selbst danach der freie Mann. In der eigenen Hälfte werft ihr nicht quer vor das Tor.

Für ein Elfmeterschießen fragst du, wer schießen möchte, und zwingst niemanden. Jeder wählt seine Ecke vorher, atmet nach dem Pfiff einmal durch und läuft erst dann an. Sag vor dem ersten Schuss, dass du die Verantwortung trägst. Wer verschießt, wird von der Mannschaft abgeholt und geht den Weg zurück nicht allein.

## Verletzungen

Die folgenden Hinweise ersetzen keinen Erste-Hilfe-Kurs. Besuch einen und frische ihn regelmäßig auf. Bleibt ein Spieler liegen, geh ruhig hin, sprich ihn an und frag, was passiert ist. Zieh ihn nicht auf die Beine. Kann er nicht schmerzfrei auftreten und laufen, ist das Spiel für ihn vorbei, auch wenn du keinen Ersatz mehr hast.

Bei Prellungen und Verstauchungen helfen als erste Maßnahmen Pause, Kühlen mit einem Tuch zwischen Kühlpack und Haut, ein leichter Druckverband und Hochlegen. Blutende Wunden versorgst du mit Handschuhen. Bei einer Fehlstellung, sehr starken Schmerzen oder dem Verdacht auf eine Verletzung an Nacken oder Rücken bewegst du den Spieler nicht, hältst ihn warm und rufst die 112. Schmerzmittel, damit jemand weiterspielen kann, gibt es bei dir nicht.

## Kopf und Herz

Nach einem Stoß gegen den Kopf oder einem heftigen Aufprall achtest du auf Benommenheit, unsicheren Gang, Kopfschmerz, Übelkeit, Sehstörungen und Erinnerungslücken. Bewusstlos muss der Spieler dafür nicht gewesen sein. **Schon beim Verdacht auf eine Gehirnerschütterung kommt er vom Platz und kehrt an diesem Tag nicht zurück.** Er bleibt nicht allein, fährt nicht selbst und wird noch am selben Tag ärztlich untersucht. Bei Bewusstlosigkeit, Krämpfen, wiederholtem Erbrechen oder zunehmender Verwirrtheit rufst du sofort die 112. Die Rückkehr zum Sport erfolgt schrittweise und nach ärztlichem Rat.

**Bricht jemand zusammen, reagiert nicht und atmet nicht normal, geh von einem Herzstillstand aus.** Einzelne schnappende Atemzüge sind keine normale Atmung. Lass eine bestimmte Person die 112 rufen und eine zweite den Defibrillator holen. Beginne sofort mit der Herzdruckmassage: in der Mitte des Brustkorbs, fest und hundert- bis hundertzwanzigmal pro Minute. Wenn du es gelernt hast, beatme nach jeweils dreißig Kompressionen zweimal. Schalte den Defibrillator ein, sobald er da ist, und folge seinen Ansagen und denen der Leitstelle. Mach weiter, bis der Rettungsdienst übernimmt.

## Gewitter und Hitze

Wenn es donnert, gehen alle in ein festes Gebäude oder in geschlossene Autos, auch wenn nur noch fünf Minuten zu spielen sind. Weiter geht es frühestens dreißig Minuten nach dem letzten Donner. Bei Hitze vereinbarst du vor dem Spiel Trinkpausen und wechselst öfter. Wirkt ein Spieler in der Hitze verwirrt oder bricht er zusammen, ist das ein Notfall: Notruf, Schatten und sofort kühlen.

## Wenn die Stimmung kippt

Bei einer Rudelbildung holst du deine eigenen Spieler zurück und fasst keinen Gegner an. Wer sich nicht beruhigt, wird ausgewechselt. Für pöbelnde Zuschauer des eigenen Vereins bist du mit zuständig, bitte dafür Ordner oder Vorstand um Hilfe.

Wird ein Spieler rassistisch oder auf andere Weise herabgewürdigt, stell dich zu ihm, informiere sofort den Schiedsrichter und bitte darum, den Vorfall im Spielbericht festzuhalten. Notiere Wortlaut, Minute und Zeugen. Ist jemand in Gefahr, bring deine Mannschaft in die Kabine und ruf die Polizei. Über Punkte lässt sich später verhandeln.`,
};

import type { Chapter } from "../book";

export const technique: Chapter = {
  title: "Technik lernen, ohne Schlange zu stehen",
  markdown: `Technik ist das, was einem Kind erlaubt, seine Ideen auszuführen. Es sieht die Lücke und kommt hindurch, es sieht das Tor und trifft. Dafür braucht es sehr viele Wiederholungen, aber keine gleichförmigen. Im Spiel kommt kein Ball zweimal auf dieselbe Weise. Ein Slalom um acht Hütchen lehrt vor allem, auf den Boden zu schauen. Ein Feld voller anderer dribbelnder Kinder lehrt dieselben Bewegungen und dazu den Blick nach oben.

Geh bei jeder Technik in drei Schritten vor. Erst probiert das Kind sie in Ruhe aus. Dann kommt ein kleiner Druck dazu, etwa ein Wettlauf oder ein Fänger. Schließlich spielt ihr ein Spiel, in dem sie nützlich ist. Alle drei Schritte passen in dieselbe Stunde. Warte nicht, bis der erste perfekt ist.

## Dribbeln

Das Dribbeln kommt zuerst, weil es die Angst vor dem Ball nimmt. Ein Kind, das ihn behaupten kann, muss ihn nicht wegschlagen. Lass alle Teile des Fußes benutzen: innen, außen, Sohle und Spann. Bilder helfen mehr als Fachwörter. Der Ball ist ein kleiner Hund, der im Gedränge an der kurzen Leine läuft und auf der Wiese an der langen.

**Über den Fluss.** Alle Kinder dribbeln von einem Ufer zum anderen, etwa zwanzig Meter weit. Im Fluss warten zwei Krokodile und versuchen, einen Ball zu erobern und in ein Minitor am Rand zu schießen. Gelingt das, werden die Rollen getauscht. Die Kinder lernen, auf die Lücke zu warten und dann das Tempo zu wechseln.

Für den Anfang genügen drei Tricks: den Ball mit der Sohle zurückziehen, mit der Innenseite abkappen und zu einer Seite antäuschen, um zur anderen zu gehen. Zu jedem gehört die Flucht danach. Frag die Kinder, was ein Dieb macht, wenn er die Beute hat.

## Schießen

Schießen musst du keinem Kind schmackhaft machen. Du musst nur dafür sorgen, dass es oft drankommt. Stell Hütchentore in die Mitte und je ein Kind davor und dahinter, ein drittes hütet das Tor. Jeder Schuss, der durchgeht, landet beim nächsten Schützen. So schießt jedes Kind in fünf Minuten häufiger als in einer halben Stunde vor dem großen Tor.

Beginne nah, damit es Treffer gibt. Wer dreimal getroffen hat, geht einen Schritt zurück. Als Hinweise reichen: Stell den anderen Fuß neben den Ball, mach den Schussfuß fest und triff mit den Schnürsenkeln. Gib immer nur einen davon. Dass die Kleinsten mit der Pike schießen, ist normal und verliert sich mit leichten Bällen und guten Vorbildern.

## Passen und Mitnehmen

Ein Pass ergibt für ein Kind erst Sinn, wenn er ein Problem löst. Das geschieht im 2 gegen 1: Der Verteidiger kommt zu mir, also ist meine Freundin frei. Spiel es auf einem kleinen Feld mit zwei Minitoren und lass beide Lösungen gelten. Wer den Pass nur antäuscht und selbst trifft, hat das Spiel genauso verstanden.

**Torejagd zu zweit.** Paare laufen durch ein Feld mit vielen Hütchentoren und passen sich den Ball durch möglichst viele davon zu. Das Kind ohne Ball muss vorauslaufen und das nächste Tor aussuchen. Wer den Ball gleich in die neue Richtung mitnimmt, schafft mehr. So entdecken die Kinder den ersten Kontakt, bevor du das Wort benutzt hast.

## Den Ball erobern

Auch Verteidigen macht Spaß, wenn es sich lohnt. Gib dem Verteidiger deshalb in jedem Duell ein eigenes Tor, auf das er nach der Eroberung schießen darf. Sonst lernt er nur, den Ball wegzudreschen. Zwei Hinweise genügen: Stell dich zwischen den Ball und dein Tor, und bleib auf den Füßen. Kleine Raufspiele, bei denen sich zwei gleich große Kinder Schulter an Schulter über eine Linie schieben, nehmen die Scheu vor dem Körperkontakt.

## Torwart und Kopfball

Ins Tor dürfen alle, und keiner muss dort bleiben. Werfen, Fangen und Abrollen tun jedem Kind gut. Auch wer unbedingt Torwart sein will, sollte mindestens die Hälfte der Zeit im Feld spielen, denn die Füße braucht er später ebenso wie die Hände.

Kopfballübungen lässt du bis einschließlich U11 weg. Kopf und Nacken von Kindern sind noch in der Entwicklung, und im Spiel auf kleine Tore kommt der Ball ohnehin kaum hoch. Eindribbeln statt Einwerfen und kurze Ecken sorgen dafür, dass es so bleibt.

## Mehr als Fußball

Nicht jedes Kind klettert nachmittags auf Bäume. Manche können mit acht nicht rückwärtslaufen oder auf einem Bein hüpfen. Bau deshalb in jede Stunde etwas ein, das kein Fußball ist: Handball auf Minitore, Balancieren auf der Linie, Sprünge über einen Graben aus Hütchen. Freu dich, wenn deine Kinder nebenher turnen, schwimmen oder Judo machen. Was sie dort lernen, bringen sie mit auf den Platz.

Fortschritte kommen in Schüben. Ein Trick, der wochenlang misslingt, taucht plötzlich mitten im Spiel auf. Sieh zu, dass du diesen Moment bemerkst, und sag es dem Kind.`,
};

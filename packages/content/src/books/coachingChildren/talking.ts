import type { Chapter } from "../book";

export const talking: Chapter = {
  title: "Mit Kindern sprechen",
  markdown: `Für die Kinder in deiner Mannschaft bist du eine wichtige Person. Sie erzählen beim Abendessen, was du gesagt hast, und manche Sätze behalten sie jahrelang. Das ist kein Grund, jedes Wort zu fürchten. Es lohnt sich aber, ein paar Gewohnheiten zu pflegen, denn deine Sprache entscheidet mit darüber, ob ein Kind sich etwas traut.

## Kurz und in Bildern

Fußballsprache ist für Kinder eine Fremdsprache. Wer „Mach die Linie zu“, „Geh drauf“ oder „Lass klatschen“ ruft, erntet ratlose Blicke oder Applaus. Sag, was man sehen kann: Stell dich zwischen den Ball und unser Tor. Lauf dahin, wo keiner ist. Wenn du einen Fachbegriff brauchst, zeig einmal, was er bedeutet, und benutze dann immer denselben.

Sag außerdem, was das Kind tun soll, statt was es lassen soll. „Nicht so weit vorlegen“ beschreibt nur den Fehler. „Kleine Mäuseschritte mit dem Ball“ beschreibt die Lösung. Verzichte auf Ironie. Jüngere Kinder nehmen sie wörtlich, und ältere verstehen gerade genug, um sich ausgelacht zu fühlen.

## Loben, was das Kind in der Hand hat

Ein „Super“ für alles nutzt sich ab. Gutes Lob zeigt, dass du hingesehen hast: Du hast den Ball verloren und ihn dir gleich zurückgeholt. Du hast es mit links probiert. Du hast gesehen, dass das andere Tor frei war. Solche Sätze nennen etwas, das das Kind wiederholen kann. „Du bist ein Riesentalent“ kann es nicht wiederholen, es kann nur fürchten, den Titel zu verlieren.

Achte darauf, wofür es bei dir Beifall gibt. Wenn du nur bei Toren jubelst, wissen alle, was wirklich zählt. Feiere auch die Vorlage, die Rettung und das Kind, das einem Gegner aufhilft. Vergleiche Kinder nie miteinander, sondern nur mit sich selbst vor ein paar Wochen.

## Fragen statt vorsagen

Was ein Kind selbst herausfindet, behält es besser. Stell in der Pause eine einfache Frage: Wo war eben viel Platz? Was kannst du machen, wenn zwei auf dich zukommen? Warte dann wirklich ab, auch wenn es fünf Sekunden still ist. Nimm jede Antwort ernst und lass sie in der nächsten Runde ausprobieren. Eine Frage pro Pause genügt, die Kinder sind zum Spielen da.

Während ein Kind den Ball hat, sagst du am besten gar nichts. Bis dein Zuruf angekommen und verstanden ist, hat sich die Lage verändert. Und wenn er doch einmal passt, hat das Kind nur gelernt, auf dich zu hören, statt selbst zu schauen.

## Wenige Regeln, die immer gelten

Drei Regeln kann sich jede Gruppe merken. Besprich sie am Anfang der Saison und lass die Kinder Beispiele finden:

1. Wenn einer spricht, hören die anderen zu, und die Bälle ruhen.
2. Wir tun niemandem weh, auch nicht mit Worten.
3. Wir bauen zusammen auf und räumen zusammen ab.

Stört ein Kind, prüfe zuerst dein Training. Musste es lange warten? War die Aufgabe zu schwer oder zu leicht? Geh dann in Stufen vor. Oft reicht es, dich danebenzustellen oder seinen Namen zu sagen. Als Nächstes sprichst du es leise an und sagst, was du erwartest. Hilft das nicht, macht es zwei Minuten Pause neben dir, und danach beginnt es ohne Nachtragen von vorn. Wer schlägt oder beleidigt, macht diese Pause sofort.

Strafrunden, Liegestütze und Strafen für die ganze Gruppe gehören nicht auf den Platz. Bewegung soll etwas Schönes bleiben. Schick auch nie ein Kind allein in die Kabine oder nach Hause, denn du hast die Aufsicht. Und erwische gerade die Anstrengenden dabei, wie sie etwas richtig machen. Viele von ihnen hören ihren Namen den ganzen Tag nur als Ermahnung.

## Tränen und Wut

Ein verlorenes Trainingsspiel kann für ein Kind ein echtes Unglück sein. „Ist doch nicht schlimm“ hilft dann nicht, denn für das Kind ist es schlimm. Geh auf Augenhöhe und benenne, was du siehst: Du ärgerst dich, weil du gewinnen wolltest. Gib ihm einen Moment und biete einen Weg zurück an: Trink einen Schluck, und wenn du so weit bist, braucht dich dein Team. Jedes Gefühl ist erlaubt, aber nicht jedes Verhalten. Über den weggetretenen Ball redet ihr, wenn die Wut verraucht ist.

Bei einem Streit lässt du beide nacheinander erzählen und fragst, was jetzt eine faire Lösung wäre. Du musst nicht ermitteln, wer angefangen hat. Anders ist es, wenn immer dasselbe Kind ausgelacht oder ausgeschlossen wird. Das können Kinder nicht unter sich regeln. Stopp es deutlich, sprich einzeln mit den Beteiligten und bezieh die Eltern ein.

## Wenn du selbst danebenliegst

Du wirst einmal zu laut werden oder das falsche Kind ermahnen. Dann geh hin und sag: Das war ungerecht von mir, es tut mir leid. Deine Autorität leidet darunter nicht. Die Kinder sehen, dass Fehler zum Leben gehören und dass man sie in Ordnung bringen kann. Genau das willst du ihnen ja auch am Ball beibringen.`,
};

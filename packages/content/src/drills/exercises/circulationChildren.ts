import type { Exercise } from "../exercise";

export const CIRCULATION_CHILDREN: Exercise[] = [
  {
    id: "extra-friend",
    role: "main",
    focus: "circulation",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 15, 25],
    title: ["The extra friend", "Der Extra-Freund"],
    setUp: [
      "One 20 × 15 m pitch with a mini goal at each end for every 4 to 7 players. Play 2 v 2 or 3 v 3 with one joker in a bib; with four, play 1 v 1 with two jokers, and with six, 2 v 2 with two.",
      "Pro 4 bis 7 Spieler ein Feld von 20 × 15 m mit zwei Minitoren. 2 gegen 2 oder 3 gegen 3 mit einem Joker im Leibchen; zu viert 1 gegen 1, zu sechst 2 gegen 2 mit je zwei Jokern.",
    ],
    rules: [
      "Jokers always help the side with the ball but cannot score. A goal is worth one point, or two if a joker touched the ball in that attack. Dribble in after outs, and change jokers every 3 minutes.",
      "Joker helfen immer dem Team am Ball, dürfen aber nicht treffen. Ein Tor zählt einfach, nach Ballkontakt eines Jokers im selben Angriff doppelt. Bei Aus eindribbeln, die Joker alle 3 Minuten wechseln.",
    ],
    coaching: [
      "Ask: who is free? Step out from behind the opponent so that the ball can see you. Spread out as soon as your team has it.",
      "Frag: Wer ist frei? Aus dem Deckungsschatten lösen, damit der Ball dich sehen kann. Bei Ballbesitz sofort das Feld groß machen.",
    ],
    diagram:
      "grid; area 8,10 92,90; mini 6,50 94,50; us 26,62* 66,74; them 42,60 74,54; neutral 48,24; pass 26,62 48,24 62,70",
    progressions: [
      {
        en: [
          "Friend on the line",
          "Jokers work along the touchlines, where nobody may tackle them. Play out to one and run for the return.",
        ],
        de: [
          "Freund an der Linie",
          "Die Joker bewegen sich an den Seitenlinien und dürfen dort nicht angegriffen werden. Nach außen spielen und für den Rückpass freilaufen.",
        ],
        redraw:
          "-neutral pass; zone 12,2 88,16 12,84 88,98; neutral 48,9; pass 26,62 48,9 64,38; run 26,62 40,42 60,42",
      },
      {
        en: [
          "Friend at the back",
          "Jokers must stay behind the ball. When the way forward is shut, turn, pass back and attack down the other side.",
        ],
        de: [
          "Freund im Rücken",
          "Die Joker müssen hinter dem Ball bleiben. Ist der Weg nach vorn zu, aufdrehen, zurückspielen und über die andere Seite angreifen.",
        ],
        redraw: "-us them neutral pass; us 54,76* 58,22; them 68,72 72,44; neutral 26,48; pass 54,76 26,48 58,22",
      },
      {
        en: [
          "Swap the bib",
          "Jokers carry the bib in a hand. Whoever passes to a joker runs over, takes the bib and becomes joker; the receiver joins that team and may score.",
        ],
        de: [
          "Leibchentausch",
          "Joker tragen das Leibchen in der Hand. Wer einen Joker anspielt, holt sich das Leibchen und wird selbst Joker; der Empfänger rückt ins Team und darf treffen.",
        ],
      },
      {
        en: [
          "Two ways to goal",
          "Put two mini goals wide apart at each end. Draw the defenders to one, then use a joker to reach the other.",
        ],
        de: [
          "Zwei Wege zum Tor",
          "An jedes Ende zwei Minitore weit auseinander stellen. Die Verteidiger zu einem Tor locken und über den Joker zum anderen verlagern.",
        ],
        redraw: "-mini pass; mini 6,26 6,74 94,26 94,74; pass 26,62 48,24 76,26; run 66,74 62,46 76,30",
      },
    ],
  },
  {
    id: "river-crossing",
    role: "main",
    focus: "circulation",
    ages: [6, 10],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Crocodile river", "Krokodilfluss"],
    setUp: [
      "For every 4 to 6 children, mark two banks of 12 × 5 m with a 4 m river between them. One or two crocodiles stand in the river, and the others share the banks with one ball. A seventh child joins a bank.",
      "Pro 4 bis 6 Kinder zwei Ufer von 12 × 5 m markieren, dazwischen ein 4 m breiter Fluss. Ein oder zwei Krokodile stehen im Fluss, die anderen verteilen sich mit einem Ball auf die Ufer. Ein siebtes Kind geht an ein Ufer.",
    ],
    rules: [
      "Pass along the ground across the river; each crossing is a point. Children may dribble and pass along their own bank to find a gap. Crocodiles stay in the river and score for each ball they snap. Change them every two minutes.",
      "Flach über den Fluss passen, jede Überquerung zählt. Am eigenen Ufer darf gedribbelt und gepasst werden, um eine Lücke zu finden. Krokodile bleiben im Fluss und punkten mit jedem geschnappten Ball. Alle zwei Minuten wechseln.",
    ],
    coaching: [
      "Can you see your friend? If not, move. Look one way and pass the other. Hit the ball firmly enough to get across.",
      "Siehst du deinen Mitspieler? Wenn nicht, beweg dich. In eine Richtung schauen, in die andere passen. Fest genug spielen, damit der Ball ankommt.",
    ],
    diagram: "grid; area 12,8 88,92; zone 12,38 88,62; us 30,80* 68,78 62,20; them 34,50; pass 30,80 68,78 62,20",
    progressions: [
      {
        en: [
          "Bridges",
          "Put three wide gates in the river. A pass over a bridge is worth three points, so the crocodiles have to choose which to guard.",
        ],
        de: [
          "Brücken",
          "Drei breite Hütchentore in den Fluss stellen. Ein Pass über eine Brücke zählt dreifach; die Krokodile müssen wählen, welche sie bewachen.",
        ],
        redraw: "gate 20,50 48,50 65,50",
      },
      {
        en: [
          "Swim after it",
          "After a pass across, run through the river to the other bank without being tagged, while someone from there swims back.",
        ],
        de: [
          "Hinterherschwimmen",
          "Nach dem Pass durch den Fluss ans andere Ufer laufen, ohne abgeschlagen zu werden; von dort schwimmt ein Kind zurück.",
        ],
        redraw: "run 68,78 80,50 76,22",
      },
      {
        en: [
          "Crocodile on land",
          "One crocodile may crawl on to the bank where the ball is and tackle. It has to go back through the river each time the ball crosses.",
        ],
        de: [
          "Krokodil an Land",
          "Ein Krokodil darf an das Ufer mit dem Ball kriechen und angreifen. Nach jeder Überquerung muss es wieder durch den Fluss.",
        ],
        redraw: "run 34,50 36,70",
      },
      {
        en: [
          "Feed the hippo",
          "Stand a mini goal behind each bank. After a crossing, the receiver turns and passes into it for a bonus point before a crocodile can catch up.",
        ],
        de: [
          "Nilpferd füttern",
          "Hinter jedem Ufer steht ein Minitor. Nach der Überquerung dreht der Empfänger auf und passt für einen Extrapunkt hinein, bevor ihn ein Krokodil einholt.",
        ],
        redraw: "mini 50,3 50,97; shot 62,20 52,5; run 34,50 50,26",
      },
    ],
  },
  {
    id: "post-round",
    role: "main",
    focus: "circulation",
    ages: [6, 9],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["The post round", "Die Postrunde"],
    setUp: [
      "Mark five 3 m houses in 25 × 20 m (eight in 35 × 25 m from 13 children), each with cones of its own colour. Pairs have one ball as their parcel; one trio is fine.",
      "Auf 25 × 20 m fünf Häuser von 3 m markieren (ab 13 Kindern acht auf 35 × 25 m), jedes mit eigener Hütchenfarbe. Jedes Paar hat einen Ball als Paket, eine Dreiergruppe geht auch.",
    ],
    rules: [
      "One child runs ahead into an empty house, and the other passes the parcel in from outside. It is delivered when it is stopped inside the house. Then the passer runs to the next house. How many deliveries in two minutes?",
      "Ein Kind läuft in ein leeres Haus voraus, das andere passt das Paket von außen hinein. Zugestellt ist es, wenn es im Haus gestoppt wird. Dann läuft der Passgeber zum nächsten Haus. Wie viele Pakete schafft ihr in zwei Minuten?",
    ],
    coaching: [
      "Wait until your partner is looking. Pass softly over a short way and firmly over a long one. Run on as soon as you have passed.",
      "Warten, bis der Partner herschaut. Kurze Wege weich, lange Wege fest passen. Nach dem Pass gleich weiterlaufen.",
    ],
    diagram:
      "grid; zone 8,8 24,28 76,8 92,28 42,40 58,60 8,72 24,92 76,72 92,92; us 30,56* 16,18 62,84* 84,82; pass 30,56 16,18; pass 62,84 84,82; run 30,56 48,50",
    progressions: [
      {
        en: [
          "Express delivery",
          "Pass into an empty house first. Your partner has to arrive in time to stop the parcel before it rolls out again.",
        ],
        de: [
          "Eilzustellung",
          "Zuerst in ein leeres Haus passen. Der Partner muss rechtzeitig ankommen und das Paket stoppen, bevor es wieder hinausrollt.",
        ],
        redraw:
          "-us pass run; us 30,72* 30,30 62,70* 66,22; pass 30,72 48,54; run 30,30 47,46; pass 62,70 84,24; run 66,22 80,17",
      },
      {
        en: [
          "Sorting office",
          "The middle house becomes the post office, with you in it. Between deliveries, pass to you and run into space for the return.",
        ],
        de: [
          "Paketzentrum",
          "Das mittlere Haus wird zum Postamt, in dem du stehst. Zwischen zwei Zustellungen dich anspielen und für den Rückpass freilaufen.",
        ],
        redraw: "-pass run; coach 50,50; pass 30,56 50,50 36,28; run 30,56 32,32; pass 62,84 84,82",
      },
      {
        en: [
          "Beware of the dog",
          "One pair become dogs and steal parcels in the street, but may not enter a house. Pass before the dog arrives. Change dogs every minute.",
        ],
        de: [
          "Vorsicht, Hund",
          "Ein Paar wird zu Hunden und klaut Pakete auf der Straße, darf aber kein Haus betreten. Passen, bevor der Hund da ist. Jede Minute wechseln.",
        ],
        redraw: "-us pass run; us 30,56* 16,18; them 40,76 62,28; pass 30,56 16,18; run 40,76 33,64",
      },
      {
        en: [
          "Rival couriers",
          "Two pairs share one parcel and both try to deliver it. After a delivery, keep the ball and head for a different house.",
        ],
        de: [
          "Zwei Paketdienste",
          "Zwei Paare spielen um ein Paket und wollen es beide zustellen. Nach einer Zustellung bleibt man am Ball und steuert ein anderes Haus an.",
        ],
        redraw: "-us pass run; us 34,72* 66,62; them 32,56 66,40; run 66,62 82,78; pass 34,72 80,84",
      },
    ],
  },
  {
    id: "guard-the-castle",
    role: "main",
    focus: "circulation",
    ages: [6, 11],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Storm the castle", "Sturm auf die Burg"],
    setUp: [
      "For every 4 to 7 children, put a ball on a cone as the tower inside a 4 m square, with 14 × 14 m around it. One guard faces three attackers, two guards face four or five. Attackers have one ball.",
      "Pro 4 bis 7 Kinder einen Ball als Turm auf ein Hütchen legen, darum ein Quadrat von 4 m und ein Feld von 14 × 14 m. Ein Wächter spielt gegen drei Angreifer, zwei gegen vier oder fünf. Die Angreifer haben einen Ball.",
    ],
    rules: [
      "Attackers stay outside the square and pass round it until they can knock the tower down. Guards stay inside and block with their feet. Change guards after each hit, or after a minute.",
      "Die Angreifer bleiben außerhalb des Quadrats und passen darum herum, bis sie den Turm abschießen können. Wächter bleiben innen und blocken mit den Füßen. Nach jedem Treffer oder nach einer Minute wechseln.",
    ],
    coaching: [
      "Spread out all round the castle. The ball is quicker than the guard. If the guard is in the way, pass on.",
      "Rund um die Burg verteilen. Der Ball ist schneller als der Wächter. Steht er im Weg, weiterspielen.",
    ],
    diagram:
      "grid; area 16,6 84,94; zone 36,32 64,68; cone 50,50; ball 50,44; them 44,60; us 28,78* 78,72 56,14; pass 28,78 78,72; shot 78,72 54,53",
    progressions: [
      {
        en: [
          "Three towers",
          "Spread three towers through a wider castle. Attackers keep passing until all are down, while the guard defends those still standing.",
        ],
        de: [
          "Drei Türme",
          "Drei Türme in einer größeren Burg verteilen. Die Angreifer passen weiter, bis alle gefallen sind; der Wächter schützt die übrigen.",
        ],
        redraw: "-zone; zone 30,26 70,70; cone 36,40 64,40; ball 36,34 64,34",
      },
      {
        en: [
          "Secret passage",
          "Take the tower away. Score by passing right through the castle to a team-mate on the far side.",
        ],
        de: [
          "Geheimgang",
          "Der Turm kommt weg. Es punktet, wer quer durch die Burg zu einem Mitspieler auf der anderen Seite passt.",
        ],
        redraw: "-cone ball shot us pass; us 28,78* 78,72 30,20; pass 28,78 78,72 30,20",
      },
      {
        en: [
          "The guard rides out",
          "Guards may leave the castle and tackle. Draw one out, then pass to whoever has a clear view of the tower.",
        ],
        de: [
          "Der Wächter reitet aus",
          "Wächter dürfen die Burg verlassen und angreifen. Einen herauslocken und zu dem passen, der freie Sicht auf den Turm hat.",
        ],
        redraw: "-them; them 30,62",
      },
      {
        en: [
          "Two castles",
          "Build a second castle 12 m away and make two teams. Each attacks one tower and protects the other; nobody may enter a castle.",
        ],
        de: [
          "Zwei Burgen",
          "12 m entfernt eine zweite Burg bauen und zwei Teams bilden. Jedes greift einen Turm an und schützt den anderen; die Burgen betritt niemand.",
        ],
        redraw:
          "grid; area 4,8 96,92; zone 14,38 30,62 70,38 86,62; cone 22,52 78,52; ball 22,46 78,46; us 46,66* 78,20; them 60,58 44,34; pass 46,66 78,20; shot 78,20 78,42",
      },
    ],
  },
  {
    id: "ball-beats-runner",
    role: "main",
    focus: "circulation",
    ages: [7, 11],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Ball against runner", "Ball gegen Läufer"],
    setUp: [
      "One 8 m cone triangle for every four children, with a passer at each cone and one runner outside. For five use a square; further children are extra runners who take turns.",
      "Pro vier Kinder ein Hütchendreieck mit 8 m Seitenlänge, an jedem Hütchen ein Passgeber, außen ein Läufer. Zu fünft ein Quadrat bauen; weitere Kinder sind Läufer und wechseln sich ab.",
    ],
    rules: [
      "On “go”, the runner does two laps round the outside while the others pass the ball round. Who finishes two laps first, ball or runner? Change runner and direction after each race.",
      "Auf „Los“ läuft der Läufer zwei Runden außen herum, während die anderen den Ball im Kreis passen. Wer schafft zuerst zwei Runden, Ball oder Läufer? Nach jedem Rennen Läufer und Richtung wechseln.",
    ],
    coaching: [
      "Face the middle so that you see both neighbours. Let the ball run to the foot nearer the next player. An accurate pass is the fastest one.",
      "Zur Mitte stehen, damit beide Nachbarn zu sehen sind. Den Ball zu dem Fuß laufen lassen, der näher am nächsten Spieler ist. Der genaue Pass ist der schnellste.",
    ],
    diagram:
      "grid; cone 22,80 78,80 50,14; us 28,74* 72,74 50,24; them 14,88; pass 28,74 72,74 50,24 28,74; run 14,88 88,90 54,4",
    progressions: [
      {
        en: [
          "About turn",
          "Whenever you clap, ball and runner both change direction. The first to get back to the start after the third clap wins.",
        ],
        de: [
          "Kehrtwende",
          "Bei jedem Klatschen wechseln Ball und Läufer die Richtung. Es gewinnt, wer nach dem dritten Klatschen zuerst am Start ist.",
        ],
      },
      {
        en: ["Tunnels", "Put a gate halfway along each side. A pass that misses its tunnel has to be played again."],
        de: [
          "Tunnel",
          "In die Mitte jeder Seite kommt ein Hütchentor. Ein Pass, der seinen Tunnel verfehlt, wird wiederholt.",
        ],
        redraw: "sideGate 50,74; gate 61,49 39,49",
      },
      {
        en: [
          "Run your corner",
          "After passing, run round your own cone and be back in time for the next lap. The runner now dribbles a ball.",
        ],
        de: [
          "Ums Hütchen",
          "Nach dem Pass das eigene Hütchen umlaufen und rechtzeitig zur nächsten Runde zurück sein. Der Läufer dribbelt jetzt einen Ball.",
        ],
        redraw: "-run; dribble 14,88 88,90 54,4; ball 19,93; run 28,74 18,70 16,78",
      },
      {
        en: [
          "Catch the ball",
          "The runner comes inside and tries to tag whoever has the ball. Passers may play either way to keep it clear.",
        ],
        de: [
          "Fang den Ball",
          "Der Läufer kommt nach innen und versucht, den Ballbesitzer abzuschlagen. Die Passgeber dürfen in beide Richtungen spielen.",
        ],
        redraw: "-them run pass; them 50,56; run 50,56 36,66; pass 28,74 50,24",
      },
    ],
  },
  {
    id: "fox-in-the-henhouse",
    role: "main",
    focus: "circulation",
    ages: [6, 11],
    players: [4, 24],
    minutes: [6, 12, 25],
    title: ["Fox in the henhouse", "Der Fuchs im Hühnerstall"],
    setUp: [
      "One 14 × 14 m yard with a mini goal on two opposite sides for every 4 to 7 children. Play three or four hens against one fox, or four or five against two. Keep spare balls at the corners.",
      "Pro 4 bis 7 Kinder ein Hof von 14 × 14 m mit Minitoren an zwei gegenüberliegenden Seiten. Drei oder vier Hühner spielen gegen einen Fuchs, vier oder fünf gegen zwei. Ersatzbälle an die Ecken legen.",
    ],
    rules: [
      "Hens move freely and keep the ball; every fourth pass lays an egg. A fox that wins the ball scores in either goal, and the hens try to stop it. Compare eggs and goals after a minute and change foxes.",
      "Die Hühner bewegen sich frei und halten den Ball; jeder vierte Pass ist ein Ei. Erobert ein Fuchs den Ball, schießt er auf eines der Tore, die Hühner verhindern das. Nach einer Minute Eier und Tore vergleichen und die Füchse wechseln.",
    ],
    coaching: [
      "Keep far apart so that the fox has a long way to run. Dribble when you have room and pass when the fox comes. Count aloud together.",
      "Weit auseinander stehen, damit der Fuchs lange Wege hat. Mit Platz dribbeln, passen, wenn der Fuchs kommt. Gemeinsam laut zählen.",
    ],
    diagram: "grid; area 16,8 84,92; mini 16,50 84,50; us 32,76* 42,22 72,66; them 46,60; pass 32,76 42,22 72,66",
    progressions: [
      {
        en: [
          "Nests",
          "Mark a nest in each corner. An egg is now laid by passing to a hen in a nest, who then has to leave it.",
        ],
        de: [
          "Nester",
          "In jeder Ecke ein Nest markieren. Ein Ei gibt es jetzt für einen Pass zu einem Huhn im Nest, das dieses danach verlassen muss.",
        ],
        redraw: "-pass; zone 16,8 30,26 70,8 84,26 16,74 30,92 70,74 84,92; run 42,22 26,17; pass 32,76 23,22",
      },
      {
        en: [
          "Everyone gets grain",
          "An egg counts only when every hen has touched the ball. Hens who are still waiting put a hand up and find space.",
        ],
        de: [
          "Körner für alle",
          "Ein Ei zählt erst, wenn jedes Huhn am Ball war. Wer noch fehlt, hebt die Hand und läuft sich frei.",
        ],
      },
      {
        en: [
          "Over the fence",
          "Split the yard into two halves. After three passes the hens must move the ball into the other half, to a hen who has run ahead.",
        ],
        de: [
          "Über den Zaun",
          "Den Hof in zwei Hälften teilen. Nach drei Pässen muss der Ball in die andere Hälfte, zu einem Huhn, das vorausgelaufen ist.",
        ],
        redraw: "line 50,8 50,92",
      },
      {
        en: [
          "Hens strike back",
          "After four passes the hens may score in either goal too. The fox has to guess which, so look for the free one.",
        ],
        de: [
          "Die Hühner schlagen zurück",
          "Nach vier Pässen dürfen auch die Hühner auf beide Tore schießen. Der Fuchs muss sich entscheiden, also das freie Tor suchen.",
        ],
        redraw: "shot 72,66 83,52",
      },
    ],
  },
];

import type { Exercise } from "../exercise";

export const FIRST_TOUCH_CHILDREN: Exercise[] = [
  {
    id: "two-doors",
    role: "main",
    focus: "firstTouch",
    ages: [6, 20],
    players: [4, 24],
    minutes: [6, 12, 25],
    title: ["Two doors", "Zwei Türen"],
    setUp: [
      "Partners face each other 8 m apart (14 m from U12) with one ball. Each has a 2 m cone door 2 m to the left and another to the right. Set pairs side by side; in a trio, two take turns at one end.",
      "Die Partner stehen sich mit einem Ball auf 8 m (ab U12 auf 14 m) gegenüber. Jeder hat 2 m links und rechts von sich eine 2 m breite Hütchentür. Paare nebeneinander aufbauen; zu dritt wechseln sich zwei an einem Ende ab.",
    ],
    rules: [
      "Pass along the ground. The receiver takes the ball through either door with the first touch, passes back from there and returns to the middle. Each clean exit is a point; first to ten, then change partners.",
      "Flach zuspielen. Der Empfänger nimmt den Ball mit dem ersten Kontakt durch eine Tür mit, passt von dort zurück und geht wieder in die Mitte. Jede saubere Mitnahme zählt; bei zehn Punkten den Partner wechseln.",
    ],
    coaching: [
      "Wait on your toes. Choose the door before the ball arrives. Guide the ball one stride ahead instead of stopping it.",
      "Auf den Fußballen warten. Die Tür wählen, bevor der Ball kommt. Den Ball einen Schritt weit vorlegen, statt ihn zu stoppen.",
    ],
    diagram:
      "grid; sideGate 14,20 38,20 14,80 38,80 62,20 86,20 62,80 86,80; us 26,80* 26,20 74,20* 74,80; pass 26,80 26,20; dribble 26,20 6,20; pass 74,20 74,80; dribble 74,80 94,80",
    progressions: [
      {
        en: [
          "Locked door",
          "While the ball rolls, the passer points at one door to lock it. Look up and leave through the other.",
        ],
        de: [
          "Tür verriegelt",
          "Während der Ball rollt, zeigt der Passgeber auf eine Tür und verriegelt sie. Aufschauen und durch die andere mitnehmen.",
        ],
      },
      {
        en: [
          "Knock and leave",
          "Step towards one door as a feint, then push the ball through the other with the outside of the foot.",
        ],
        de: [
          "Anklopfen und weg",
          "Einen Ausfallschritt zur einen Tür antäuschen und den Ball mit der Außenseite durch die andere mitnehmen.",
        ],
      },
      {
        en: [
          "Back door",
          "Add a third door 3 m behind each player. When the passer calls “turn”, open up and take the ball through it.",
        ],
        de: [
          "Hintertür",
          "3 m hinter jedem Spieler kommt eine dritte Tür dazu. Ruft der Passgeber „Dreh“, aufdrehen und den Ball dort hindurch mitnehmen.",
        ],
        redraw: "-dribble; gate 26,7 26,93 74,7 74,93; dribble 26,20 26,2",
      },
      {
        en: [
          "Unwanted visitor",
          "The passer chases the pass and tries to tag the receiver before the ball is through a door. Then swap roles.",
        ],
        de: [
          "Ungebetener Besuch",
          "Der Passgeber läuft seinem Pass nach und versucht, den Empfänger abzuschlagen, bevor der Ball durch eine Tür ist. Danach Rollentausch.",
        ],
        redraw: "run 26,80 33,56 31,32; run 74,20 67,44 69,68",
      },
    ],
  },
  {
    id: "car-park",
    role: "main",
    focus: "firstTouch",
    ages: [6, 9],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Car park", "Einparken"],
    setUp: [
      "Each child has a 2 m cone square as a parking space, facing a partner's 6 m away. One ball a pair; a trio makes a triangle of spaces.",
      "Jedes Kind hat ein Hütchenquadrat von 2 m als Parkplatz, 6 m gegenüber dem des Partners. Ein Ball pro Paar; eine Dreiergruppe baut ein Dreieck.",
    ],
    rules: [
      "Pass into your partner's space. The partner parks the ball with one touch so that it stays inside, then passes back. Pairs count their parked cars; after five in a row, move the spaces a step apart.",
      "In den Parkplatz des Partners passen. Dieser parkt den Ball mit einem Kontakt, sodass er im Feld bleibt, und passt zurück. Die Paare zählen ihre geparkten Autos; nach fünf in Folge rücken die Plätze einen Schritt auseinander.",
    ],
    coaching: [
      "Get your whole body behind the ball. Turn the foot out and make it soft like a pillow. Watch the ball right on to your foot.",
      "Mit dem ganzen Körper hinter den Ball kommen. Den Fuß nach außen drehen und weich wie ein Kissen machen. Dem Ball bis zum Fuß nachschauen.",
    ],
    diagram:
      "grid; box 16,8 36,32 16,68 36,92 64,8 84,32 64,68 84,92; us 26,80* 26,20 74,20* 74,80; pass 26,80 26,20; pass 74,20 74,80",
    progressions: [
      {
        en: [
          "Reverse out",
          "Trap the ball under the sole, drag it backwards out of the space, then drive round a cone and back in before you pass.",
        ],
        de: [
          "Rückwärts ausparken",
          "Den Ball mit der Sohle stoppen, rückwärts aus dem Parkplatz ziehen, um ein Hütchen fahren und wieder einparken, dann passen.",
        ],
        redraw: "dribble 26,20 26,3 10,3 9,18 20,20",
      },
      {
        en: [
          "Next-door space",
          "Add a second space beside each. Receive in one and steer the ball into the other with your first touch.",
        ],
        de: [
          "Nachbarparkplatz",
          "Neben jeden Platz kommt ein zweiter. Im einen annehmen und den Ball mit dem ersten Kontakt in den anderen lenken.",
        ],
        redraw:
          "-box us pass; zone 6,8 24,32 26,8 44,32 6,68 24,92 26,68 44,92 56,8 74,32 76,8 94,32 56,68 74,92 76,68 94,92; us 15,80* 15,20 85,20* 85,80; pass 15,80 15,20; dribble 15,20 36,20; pass 85,20 85,80; dribble 85,80 64,80",
      },
      {
        en: [
          "Bumpy road",
          "The partner throws the ball so that it bounces. Smother it with the sole or inside of the foot before it leaves the space.",
        ],
        de: [
          "Holperstraße",
          "Der Partner wirft den Ball so, dass er hoppelt. Mit Sohle oder Innenseite beruhigen, bevor er den Parkplatz verlässt.",
        ],
      },
      {
        en: [
          "Late for work",
          "Wait 3 m beside your space. Run in only when the pass is on its way, and park the ball on the move.",
        ],
        de: [
          "Spät dran",
          "3 m neben dem Parkplatz warten. Erst hineinlaufen, wenn der Pass unterwegs ist, und den Ball aus der Bewegung parken.",
        ],
        redraw: "-us; us 26,80* 6,20 74,20* 94,80; run 6,20 22,18; run 94,80 78,82",
      },
    ],
  },
  {
    id: "meteor-shower",
    role: "main",
    focus: "firstTouch",
    ages: [6, 10],
    players: [4, 24],
    minutes: [6, 10, 20],
    title: ["Meteor shower", "Meteoritenregen"],
    setUp: [
      "Everyone has a ball in 20 × 20 m, or 30 × 25 m from 13 children. Set a cone gate on each side as a space station. Use light balls.",
      "Jedes Kind hat einen Ball, das Feld misst 20 × 20 m, ab 13 Kindern 30 × 25 m. An jeder Seite steht ein Hütchentor als Raumstation. Leichte Bälle verwenden.",
    ],
    rules: [
      "Toss your meteor up to head height, let it bounce, tame it with a foot and dribble through a station. Come back to a free spot and go again. No heading. How many meteors can you bring in within two minutes?",
      "Den Meteoriten kopfhoch anwerfen, aufspringen lassen, mit dem Fuß zähmen und durch eine Station dribbeln. An einer freien Stelle geht es von vorn los. Keine Kopfbälle. Wie viele Meteoriten bringst du in zwei Minuten heim?",
    ],
    coaching: [
      "Move to where the ball will land. Make a roof over it with your foot just as it bounces. Take it with you straight away.",
      "Dorthin gehen, wo der Ball landet. Im Moment des Aufspringens mit dem Fuß ein Dach darüber bauen. Den Ball gleich mitnehmen.",
    ],
    diagram:
      "grid; gate 50,8 50,92; sideGate 10,50 90,50; us 42,34* 64,46* 56,68* 32,60*; dribble 42,34 50,14 50,2; dribble 64,46 96,51; dribble 32,60 4,49",
    progressions: [
      {
        en: [
          "Meteor behind you",
          "Throw the ball back over your shoulder, turn, find it and take it to the station that you are now facing.",
        ],
        de: [
          "Meteorit im Rücken",
          "Den Ball über die Schulter nach hinten werfen, drehen, ihn finden und zu der Station mitnehmen, auf die man jetzt schaut.",
        ],
      },
      {
        en: [
          "Soft landing",
          "Meet the ball before it bounces, on the thigh or the laces, and let it drop at your feet.",
        ],
        de: [
          "Weiche Landung",
          "Den Ball vor dem Aufspringen mit Oberschenkel oder Spann abfangen und vor die Füße tropfen lassen.",
        ],
      },
      {
        en: [
          "Mission control",
          "In pairs, one lobs the ball underarm and calls a station's name while it is in the air. The other takes it there with the first touch.",
        ],
        de: [
          "Bodenstation",
          "Paarweise wirft einer von unten zu und ruft den Namen einer Station, während der Ball fliegt. Der andere nimmt ihn mit dem ersten Kontakt dorthin mit.",
        ],
        redraw:
          "-us dribble; us 26,26* 50,34 74,76* 50,68; pass 26,26 50,34; dribble 50,34 50,2; pass 74,76 50,68; dribble 50,68 4,49",
      },
      {
        en: [
          "Aliens",
          "One child in four has no ball and captures meteors that bounce away. Throw where no alien is near; whoever loses a ball becomes one.",
        ],
        de: [
          "Außerirdische",
          "Jedes vierte Kind hat keinen Ball und fängt versprungene Meteoriten. Dort werfen, wo keiner lauert; wer den Ball verliert, wird selbst zum Außerirdischen.",
        ],
        redraw: "-us; us 42,34* 64,46* 32,60*; them 54,72; run 54,72 62,56",
      },
    ],
  },
  {
    id: "island-hopping",
    role: "main",
    focus: "firstTouch",
    ages: [6, 11],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Island hopping", "Inselhüpfen"],
    setUp: [
      "Mark 3 m islands over 25 × 20 m (35 × 25 m from 13 children), two more than half the group. Half the children stand on the edge as ships with a ball each; the rest start on islands.",
      "Auf 25 × 20 m (ab 13 Kindern 35 × 25 m) Inseln von 3 m markieren, zwei mehr als die halbe Gruppe. Die Hälfte der Kinder steht als Schiffe mit je einem Ball am Rand, die anderen starten auf Inseln.",
    ],
    rules: [
      "Call to a ship for a pass. Take the ball off your island with the first touch, dribble to a free island and pass back to the same ship from there. Then ask another ship. Swap after two minutes.",
      "Von einem Schiff einen Pass fordern. Den Ball mit dem ersten Kontakt von der Insel mitnehmen, zu einer freien Insel dribbeln und von dort zum selben Schiff zurückpassen. Dann ein anderes Schiff rufen. Nach zwei Minuten tauschen.",
    ],
    coaching: [
      "Find your next island before you call. Point your tummy a little towards it. Let the ball keep rolling.",
      "Die nächste Insel suchen, bevor du rufst. Den Bauchnabel schon etwas dorthin drehen. Den Ball rollen lassen, nicht stoppen.",
    ],
    diagram:
      "grid; zone 22,16 38,36 62,16 78,36 22,64 38,84 62,64 78,84; neutral 5,34* 95,66*; us 30,26 70,74; pass 5,34 30,26; dribble 30,26 68,26; pass 95,66 70,74; dribble 70,74 32,74",
    progressions: [
      {
        en: [
          "Across the sea",
          "The next island must lie behind you, so let the pass run across your body and turn with it.",
        ],
        de: [
          "Übers Meer",
          "Die nächste Insel muss in deinem Rücken liegen; also den Pass am Körper vorbeilaufen lassen und mit ihm aufdrehen.",
        ],
      },
      {
        en: [
          "Three strokes",
          "Reach the next island in three touches and stop the ball on it with the third. The first has to be long and well aimed.",
        ],
        de: [
          "Drei Ruderschläge",
          "Die nächste Insel mit drei Kontakten erreichen und den Ball mit dem dritten dort stoppen. Der erste muss weit und genau sein.",
        ],
      },
      {
        en: [
          "Message in a bottle",
          "The ship rolls the ball towards an empty island. Run there, meet it, and bring it back to the island that you came from.",
        ],
        de: [
          "Flaschenpost",
          "Das Schiff rollt den Ball auf eine leere Insel zu. Hinlaufen, ihn abholen und zur Insel zurückbringen, von der du kommst.",
        ],
        redraw: "-pass dribble; pass 5,34 28,72; run 30,26 32,68; pass 95,66 72,28; run 70,74 68,32",
      },
      {
        en: [
          "Shark in the water",
          "You, or one child, swim between the islands and steal balls there. Take the first touch towards an island far from the shark.",
        ],
        de: [
          "Hai im Wasser",
          "Du oder ein Kind schwimmt zwischen den Inseln und schnappt dort Bälle. Den ersten Kontakt zu einer Insel weit weg vom Hai setzen.",
        ],
        redraw: "-dribble; coach 50,28; dribble 30,26 30,72; run 50,28 40,44",
      },
    ],
  },
  {
    id: "hot-potato",
    role: "main",
    focus: "firstTouch",
    ages: [7, 12],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Hot potato", "Heiße Kartoffel"],
    setUp: [
      "Mark two 6 × 6 m boxes 4 m apart for every four children, with a pair in each and one ball. Extra children join a box as a third or fourth player.",
      "Pro vier Kinder zwei Felder von 6 × 6 m mit 4 m Abstand markieren, in jedem ein Paar, dazu ein Ball. Übrige Kinder kommen als Dritte oder Vierte in ein Feld.",
    ],
    rules: [
      "Pass along the ground through the other box. That pair must control the ball and send it back before it stops or rolls out; otherwise you score. Passes that miss the box score for them. Play to seven, then change opponents.",
      "Flach durch das andere Feld passen. Das Paar dort muss den Ball kontrollieren und zurückspielen, bevor er liegen bleibt oder hinausrollt, sonst punktet ihr. Ein Pass am Feld vorbei zählt für den Gegner. Bis sieben, dann Gegnerwechsel.",
    ],
    coaching: [
      "Stay bouncy and ready. Take the pace off without killing the ball. Touch it to the side from which you can aim at a gap.",
      "Federnd und bereit stehen. Das Tempo herausnehmen, ohne den Ball zu stoppen. Ihn so zur Seite legen, dass du auf eine Lücke zielen kannst.",
    ],
    diagram:
      "grid; box 6,24 42,76 58,24 94,76; us 20,38* 22,64; them 80,36 78,64; pass 20,38 78,64; dribble 78,64 64,70",
    progressions: [
      {
        en: [
          "Share the potato",
          "One child takes the first touch and the partner has to play the return, so the touch is a little pass.",
        ],
        de: [
          "Kartoffel teilen",
          "Ein Kind nimmt an, der Partner muss zurückspielen; der erste Kontakt ist also eine kleine Vorlage.",
        ],
        redraw: "-dribble; pass 78,64 80,36 10,52",
      },
      {
        en: [
          "Change plates",
          "Split each box down the middle. A ball received in one half has to be moved to the other half before it goes back.",
        ],
        de: [
          "Tellerwechsel",
          "Jedes Feld längs teilen. Ein Ball, der in der einen Hälfte ankommt, muss vor dem Rückpass in die andere mitgenommen werden.",
        ],
        redraw: "-dribble; line 6,50 42,50; line 58,50 94,50; dribble 78,64 66,40",
      },
      {
        en: [
          "Cool your feet",
          "After your pass, run round one of your back cones. Your partner guards the whole box alone until you return.",
        ],
        de: [
          "Füße kühlen",
          "Nach dem Pass um ein hinteres Hütchen laufen. Der Partner bewacht das ganze Feld so lange allein.",
        ],
        redraw: "run 20,38 12,16 2,18 3,34",
      },
      {
        en: [
          "Potato in the oven",
          "Stand a mini goal behind each box. A ball that gets into it counts three, so control hard passes in front of the goal.",
        ],
        de: [
          "Ab in den Ofen",
          "Hinter jedem Feld steht ein Minitor. Ein Treffer zählt dreifach; auch scharfe Bälle müssen also vor dem Tor kontrolliert werden.",
        ],
        redraw: "mini 3,50 97,50",
      },
    ],
  },
  {
    id: "touch-and-race",
    role: "main",
    focus: "firstTouch",
    ages: [6, 12],
    players: [4, 24],
    minutes: [6, 12, 20],
    title: ["Touch and race", "Annehmen und los"],
    setUp: [
      "For every 4 to 6 children (up to 7), build two lanes side by side. Each has a passer, a receiver 6 m away, and a mini goal 10 m behind the receiver. Extra children wait with the passers, holding the next ball.",
      "Pro 4 bis 6 Kinder (bis zu 7) zwei Bahnen nebeneinander aufbauen. Jede hat einen Passgeber, 6 m davor einen Empfänger und 10 m hinter diesem ein Minitor. Weitere Kinder warten mit dem nächsten Ball beim Passgeber.",
    ],
    rules: [
      "On your call both passers play. The receivers turn with the ball and race to score; the first goal earns two points and the second one. The passer becomes the receiver, and the scorer brings the ball back.",
      "Auf dein Kommando spielen beide Passgeber ab. Die Empfänger drehen mit dem Ball auf und wollen zuerst treffen; das erste Tor zählt zwei Punkte, das zweite einen. Der Passgeber wird Empfänger, der Schütze bringt den Ball zurück.",
    ],
    coaching: [
      "Stand sideways, like a surfer. Use the foot that is nearer the goal. One good touch wins the race.",
      "Seitlich stehen wie ein Surfer. Mit dem Fuß annehmen, der näher am Tor ist. Ein guter erster Kontakt gewinnt das Rennen.",
    ],
    diagram:
      "grid; mini 30,6 70,6; cone 22,60 78,60; us 30,90* 30,60; them 70,90* 70,60; pass 30,90 30,60; pass 70,90 70,60; dribble 30,60 30,26; shot 30,24 30,8; dribble 70,60 70,32",
    progressions: [
      {
        en: [
          "Crossover",
          "Each receiver has to score in the other lane's goal. Take the ball diagonally and look out for your rival.",
        ],
        de: [
          "Über Kreuz",
          "Jeder Empfänger muss ins Tor der anderen Bahn treffen. Den Ball diagonal mitnehmen und auf den Gegner achten.",
        ],
        redraw: "-dribble shot; dribble 30,60 64,22; dribble 70,60 36,22",
      },
      {
        en: [
          "Through the legs",
          "Face the passer, let the ball roll through your legs, spin and take your first touch on the run.",
        ],
        de: [
          "Durch die Beine",
          "Zum Passgeber schauen, den Ball durch die Beine rollen lassen, drehen und den ersten Kontakt im Laufen nehmen.",
        ],
      },
      {
        en: [
          "Up you get",
          "Receivers start sitting or lying on their tummies. They jump up on the call, find the ball and take it along.",
        ],
        de: [
          "Aufgestanden",
          "Die Empfänger starten im Sitzen oder in Bauchlage. Auf Kommando aufspringen, den Ball finden und mitnehmen.",
        ],
      },
      {
        en: [
          "One ball for two",
          "You roll a single ball between the receivers. Whoever gets there first takes it away from the other and may score in either goal.",
        ],
        de: [
          "Ein Ball für zwei",
          "Du rollst nur einen Ball zwischen die Empfänger. Wer zuerst da ist, nimmt ihn vom Gegner weg mit und darf in beide Tore treffen.",
        ],
        redraw:
          "-us them pass dribble shot; coach 50,92*; us 30,90 30,60; them 70,90 70,60; pass 50,92 50,52; run 30,60 46,50; run 70,60 56,52; dribble 47,46 32,18",
      },
    ],
  },
];

import type { Plan } from "./plan";

/** Without the goalkeeper. */
export const SMALL_SIDED: Record<string, Plan> = {
  "3-2-3": {
    central: 2,
    withBall: {
      en: "Get past their three forwards, and there is room on both sides of their two midfielders. Use your keeper as the extra player.",
      de: "Kommt an ihren drei Stürmern vorbei, dann ist neben ihren zwei Mittelfeldspielern viel Platz. Euer Torwart ist dabei der Spieler mehr.",
    },
    withoutBall: {
      en: "One midfielder drops in to help against their three forwards. The defender far from the ball moves into the middle.",
      de: "Ein Mittelfeldspieler hilft hinten gegen ihre drei Stürmer. Der ballferne Verteidiger rückt in die Mitte.",
    },
  },
  "3-3-2": {
    central: 1,
    withBall: {
      en: "Show for the ball between their two lines of three. Draw them to one wing, and the other is empty.",
      de: "Bietet euch zwischen ihren beiden Dreierreihen an. Lockt sie auf einen Flügel, dann ist der andere leer.",
    },
    withoutBall: {
      en: "Mark their two strikers, with a third player covering. Block the straight pass from their central midfielder.",
      de: "Deckt ihre zwei Stürmer, ein Dritter sichert ab. Stellt den geraden Pass ihres zentralen Mittelfeldspielers zu.",
    },
  },
  "3-4-1": {
    central: 2,
    withBall: {
      en: "Dribble past their lone forward, then play into the corners behind their wide midfielders. That pulls their back three apart.",
      de: "Dribbelt an ihrem einzigen Stürmer vorbei und spielt dann hinter ihre äußeren Mittelfeldspieler. Das zieht ihre drei Verteidiger auseinander.",
    },
    withoutBall: {
      en: "Help out in midfield, where they have four. One defender takes their forward, and another may step up.",
      de: "Helft im Mittelfeld aus, dort sind sie zu viert. Ein Verteidiger nimmt ihren Stürmer, ein anderer darf vorschieben.",
    },
  },
  "4-3-1": {
    central: 1,
    withBall: {
      en: "Bring a defender into midfield, since they keep four at the back. Switch sides, and shoot from the edge of the box.",
      de: "Schiebt einen Verteidiger ins Mittelfeld, denn sie bleiben zu viert hinten. Verlagert und schießt von der Strafraumkante.",
    },
    withoutBall: {
      en: "Press their back four on the wing, far from their only forward. Watch for a full-back running past you.",
      de: "Presst ihre Viererkette am Flügel, weit weg vom einzigen Stürmer. Achtet auf Außenverteidiger, die an euch vorbeistarten.",
    },
  },
  "2-4-2": {
    central: 2,
    withBall: {
      en: "Play forward fast, because only two of them defend. Leave a player high and wide to stretch that pair.",
      de: "Spielt schnell nach vorn, denn nur zwei von ihnen verteidigen. Einer bleibt hoch und breit, um die beiden auseinanderzuziehen.",
    },
    withoutBall: {
      en: "Get everyone back, because they attack with six. Close the middle first, and let them have the wing.",
      de: "Kommt alle zurück, denn sie greifen zu sechst an. Schließt zuerst die Mitte und überlasst ihnen den Flügel.",
    },
  },
  "2-3-1": {
    central: 1,
    withBall: {
      en: "Run into the corners beside their two defenders. Their wide players are often late getting back, so go as soon as you win the ball.",
      de: "Startet in die Ecken neben ihren zwei Verteidigern. Ihre Außen kommen oft spät zurück, also geht sofort nach Ballgewinn.",
    },
    withoutBall: {
      en: "Stay close to their central midfielder, who links everything. Your wide players go back with theirs.",
      de: "Bleibt nah an ihrem zentralen Mittelfeldspieler, der alles verbindet. Eure Außen gehen mit ihren zurück.",
    },
  },
  "3-2-1": {
    central: 2,
    withBall: {
      en: "Use the free wings beside their two midfielders. One of your defenders can join in, since they leave only one player up.",
      de: "Nutzt die freien Flügel neben ihren zwei Mittelfeldspielern. Ein Verteidiger darf mitgehen, denn vorn lassen sie nur einen.",
    },
    withoutBall: {
      en: "Cut their lone forward off, and win the ball high up. Look out for their outside defenders coming forward.",
      de: "Schneidet ihren einzigen Stürmer ab und gewinnt den Ball weit vorn. Achtet auf ihre äußeren Verteidiger, die mitkommen.",
    },
  },
  "3-1-2": {
    central: 1,
    withBall: {
      en: "Play around their only midfielder, two against one. Your keeper helps you past their two forwards.",
      de: "Spielt ihren einzigen Mittelfeldspieler im Zwei-gegen-eins aus. Euer Torwart hilft euch an den zwei Stürmern vorbei.",
    },
    withoutBall: {
      en: "Mark their midfielder, and their two forwards get only long balls. One of you drops in to collect those.",
      de: "Deckt ihren Mittelfeldspieler, dann bekommen ihre zwei Stürmer nur lange Bälle. Einer lässt sich fallen und sammelt sie ein.",
    },
  },
  "2-2-2": {
    central: 2,
    withBall: {
      en: "Make the pitch wide, because their three pairs stand narrow. When a pair splits, pass straight between them.",
      de: "Macht das Feld breit, denn ihre drei Pärchen stehen eng. Geht ein Pärchen auseinander, spielt mitten hindurch.",
    },
    withoutBall: {
      en: "Block the straight passes to their two forwards. Send them to the touchline, where they have nobody to help.",
      de: "Stellt die geraden Pässe auf ihre zwei Stürmer zu. Lenkt sie zur Seitenlinie, dort hilft ihnen niemand.",
    },
  },
  "2-1-2": {
    central: 1,
    withBall: {
      en: "Show for the ball on either side of their one midfielder. From there, dribble straight at their two defenders.",
      de: "Bietet euch links und rechts von ihrem einen Mittelfeldspieler an. Dribbelt von dort direkt auf die zwei Verteidiger zu.",
    },
    withoutBall: {
      en: "Keep the ball away from the player in their middle. Without that link, their front two are cut off.",
      de: "Haltet den Ball von ihrem Spieler in der Mitte fern. Ohne ihn sind die beiden vorn abgeschnitten.",
    },
  },
  "1-2-1": {
    central: 0,
    withBall: {
      en: "Go at their last defender with two players. Break at once, before the sides of their diamond are back.",
      de: "Lauft zu zweit auf ihren letzten Verteidiger zu. Startet sofort, bevor die Außen ihrer Raute zurück sind.",
    },
    withoutBall: {
      en: "Block the pass from the back of their diamond to its tip. When the ball goes wide, move across together.",
      de: "Stellt den Pass von hinten in die Spitze ihrer Raute zu. Geht der Ball nach außen, schiebt gemeinsam hinüber.",
    },
  },
  "2-2": {
    central: 0,
    withBall: {
      en: "Put a player in the middle of their square. When they close in on that player, the wings are free.",
      de: "Stellt einen Spieler mitten in ihr Viereck. Ziehen sie sich um ihn zusammen, sind die Flügel frei.",
    },
    withoutBall: {
      en: "Press their two defenders, who have no midfielder to pass to. Stay between their forwards and our goal.",
      de: "Lauft ihre zwei Verteidiger an, denen das Mittelfeld zum Anspielen fehlt. Bleibt zwischen ihren Stürmern und unserem Tor.",
    },
  },
  "1-2": {
    central: 0,
    withBall: {
      en: "Dribble past their front two, and only one defender is left. Run with the ball until that player comes, then pass.",
      de: "Dribbelt an ihren beiden Vorderen vorbei, dann ist nur noch einer da. Lauft mit dem Ball, bis er kommt, und spielt dann ab.",
    },
    withoutBall: {
      en: "One of you goes to the ball, and the other two help behind. Everyone runs back when the ball is lost.",
      de: "Einer geht zum Ball, die anderen beiden helfen dahinter. Ist der Ball weg, laufen alle zurück.",
    },
  },
  "2-1": {
    central: 0,
    withBall: {
      en: "Spread out in a big triangle and play around their one forward. If one side is blocked, turn and try the other.",
      de: "Macht ein großes Dreieck und spielt um ihren einen Stürmer herum. Ist eine Seite zu, dreht ab und nehmt die andere.",
    },
    withoutBall: {
      en: "Two of you chase their back two, and one stays with their forward. Win the ball there, and the goal is close.",
      de: "Zwei laufen ihre beiden Hinteren an, einer bleibt beim Stürmer. Gewinnt ihr dort den Ball, ist das Tor nah.",
    },
  },
};

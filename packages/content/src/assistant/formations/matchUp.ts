import type { Point } from "../point";

function inMidfield(ours: number, theirs: number): Point {
  if (ours > theirs)
    return {
      en: `You have ${ours} against ${theirs} in central midfield. Play through there, and look for the free one.`,
      de: `Im zentralen Mittelfeld seid ihr ${ours} gegen ${theirs}. Spielt dort hindurch und sucht den Freien.`,
    };
  if (ours < theirs)
    return {
      en: `You have ${ours} against ${theirs} in central midfield. A forward or the far winger has to drop in.`,
      de: `Im zentralen Mittelfeld seid ihr ${ours} gegen ${theirs}. Eine Spitze oder der ballferne Außenspieler muss aushelfen.`,
    };
  return {
    en: `Central midfield is ${ours} against ${theirs}. A defender who dribbles in tips the balance.`,
    de: `Im zentralen Mittelfeld steht es ${ours} gegen ${theirs}. Ein Verteidiger, der andribbelt, schafft die Überzahl.`,
  };
}

function atTheBack(defenders: number, forwards: number): Point {
  const numbers = {
    en: `At the back you have ${defenders} against ${forwards}.`,
    de: `Hinten seid ihr ${defenders} gegen ${forwards}.`,
  };
  if (defenders <= forwards)
    return {
      en: `${numbers.en} Nobody is spare, so one more stays behind the ball.`,
      de: `${numbers.de} Niemand ist übrig, also bleibt einer mehr hinter dem Ball.`,
    };
  if (defenders === forwards + 1)
    return {
      en: `${numbers.en} The spare defender covers, and starts your build-up.`,
      de: `${numbers.de} Der freie Verteidiger sichert ab und eröffnet das Spiel.`,
    };
  return {
    en: `${numbers.en} That is more than you need, so one defender joins every attack.`,
    de: `${numbers.de} Das ist mehr als nötig, also geht ein Verteidiger bei jedem Angriff mit.`,
  };
}

function upFront(forwards: number, defenders: number): Point {
  const numbers = {
    en: `Up front you have ${forwards} against ${defenders}.`,
    de: `Vorn seid ihr ${forwards} gegen ${defenders}.`,
  };
  if (forwards >= defenders - 1 && forwards > 1)
    return {
      en: `${numbers.en} That is enough to press their build-up high.`,
      de: `${numbers.de} Das reicht, um ihren Aufbau hoch anzulaufen.`,
    };
  return {
    en: `${numbers.en} Do not chase: steer them to one side, and press there with midfield.`,
    de: `${numbers.de} Jagt nicht hinterher: Lenkt sie auf eine Seite und presst dort mit dem Mittelfeld.`,
  };
}

interface Lines {
  defenders: number;
  central: number;
  forwards: number;
}

/** Where two formations leave whom with a player more. */
export function matchUp(ours: Lines, theirs: Lines): Point[] {
  return [
    atTheBack(ours.defenders, theirs.forwards),
    ...(ours.central > 0 && theirs.central > 0 ? [inMidfield(ours.central, theirs.central)] : []),
    upFront(ours.forwards, theirs.defenders),
  ];
}

// Heads for silhouettes, 600 wide with the chin at 278.
import { times } from "../layout/box";
import { circle, polar } from "../layout/paths";

interface Haircut {
  /** Over the head. */
  hair: string;
  /** Behind the head and the shoulders. */
  behind?: string;
  /** In the colour of the shirt's trim. */
  band?: string;
}

const SKULL = "M215 146C205 70 242 30 300 30C358 30 395 70 385 146C393 144 398 152 396 166C394 182 387 199 376 199";
const LEFT_EAR = "C213 199 206 182 204 166C202 152 207 144 215 146Z";
export const ADULT_HEAD = `${SKULL}C373 216 367 233 357 246C342 265 322 278 300 278C278 278 258 265 243 246C233 233 227 216 224 199${LEFT_EAR}`;
export const CHILD_HEAD = `${SKULL}C374 248 340 280 300 280C260 280 226 248 224 199${LEFT_EAR}`;

const TIED_BACK =
  "M213 150C198 66 238 20 300 20C362 20 402 66 387 150L377 160C374 112 346 86 300 86C254 86 226 112 223 160Z";
const HEADBAND =
  "M210 118C222 74 256 56 300 56C344 56 378 74 390 118L388 138C374 94 342 74 300 74C258 74 226 94 212 138Z";

const SHORT: Haircut = {
  hair: "M215 146C211 124 209 102 213 84C215 66 223 52 235 44C240 30 256 22 272 20C286 10 312 6 332 12C346 10 360 18 366 32C382 44 389 64 389 86C390 106 388 126 385 146L376 164C374 140 372 126 364 114C366 102 362 92 356 86C322 98 278 96 246 84C238 92 234 102 236 114C228 126 226 140 224 164Z",
};
const MOP: Haircut = {
  hair: "M206 176C190 150 190 110 200 82C212 46 244 20 282 15C298 8 326 8 346 20C384 32 404 70 406 108C408 134 404 158 394 176C380 160 368 134 362 104C346 122 322 132 298 134L310 112C288 130 260 138 234 136C228 152 218 166 206 176Z",
};
const CURLS: Haircut = {
  hair: [
    ...times(9, (index) => circle(polar([300, 116], 78, (index - 4) * 0.064), 29)),
    ...times(5, (index) => circle([244 + index * 28, 78 + Math.abs(index - 2) * 5], 27)),
  ].join(""),
};
const BUN: Haircut = { hair: TIED_BACK, behind: circle([300, 14], 36), band: HEADBAND };
const PONYTAIL: Haircut = {
  hair: TIED_BACK,
  behind: "M340 40C392 14 436 52 436 116C436 168 422 214 446 268C402 258 380 214 380 170Z",
  band: HEADBAND,
};

const ANYONE = [SHORT, MOP, CURLS];
const ANY_CHILD = [MOP, CURLS];
const TEAM = [SHORT, MOP, CURLS, PONYTAIL, SHORT, CURLS, BUN];

/** A named player may be a girl or a boy, so only the nameless have their hair tied back. */
export function haircutOf(seed: number, { named, child }: { named: boolean; child: boolean }): Haircut {
  const choice = named ? (child ? ANY_CHILD : ANYONE) : TEAM;
  return choice[seed % choice.length] ?? SHORT;
}

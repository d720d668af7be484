import { type Player, setRecord } from "@coach/domain";
import { lacksConsent, photoNeedsConsent, type Squad } from "@coach/domain/match";
import type { Photo } from "@coach/graphics";
import { i18n } from "@/lib/i18n";
import { confirm } from "@/services/dialog";
import { pickPicture } from "@/services/pictures";
import { save } from "@/store/save";

export type Crop = Required<Pick<Photo, "zoom" | "offsetX" | "offsetY">>;

export const WHOLE_PHOTO: Crop = { zoom: 1, offsetX: 0, offsetY: 0 };
const MOST_ZOOM = 4;

export function withinBounds({ zoom, offsetX, offsetY }: Crop): Crop {
  const offset = (value: number): number => Math.max(-1, Math.min(1, value));
  return { zoom: Math.max(1, Math.min(MOST_ZOOM, zoom)), offsetX: offset(offsetX), offsetY: offset(offsetY) };
}

export function recordConsent({ teamId, id }: Player): Promise<boolean> {
  return save([setRecord(teamId, "consent", id, { given: true })]);
}

function askParents(message: string): Promise<boolean> {
  return confirm({
    title: i18n.t("squad.askConsent.title"),
    message,
    confirmLabel: i18n.t("squad.askConsent.confirm"),
  });
}

async function mayShowPhoto(squads: Squad[], player: Player | undefined): Promise<boolean> {
  if (!player) return !squads.some(photoNeedsConsent) || askParents(i18n.t("studio.consent.teamPhoto"));
  if (!squads.some((squad) => lacksConsent(squad, player))) return true;
  return (await askParents(i18n.t("studio.consent.message", { name: player.firstName }))) && recordConsent(player);
}

/** A photo of one player, or else of these teams. Where children may be in it, their parents' consent comes first. */
export async function choosePhoto(squads: Squad[], player: Player | undefined): Promise<string | undefined> {
  return (await mayShowPhoto(squads, player)) ? (await pickPicture("photo"))?.mediaUri : undefined;
}

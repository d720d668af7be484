import type { Team } from "@coach/domain";
import { lacksConsent, matchState, publishesScores } from "@coach/domain/match";
import type { GraphicType, TextEdits } from "@coach/graphics";
import { useMemo, useState } from "react";
import { useFormat } from "@/hooks/useFormat";
import type { Content, Missing, Source } from "@/services/studio/facts";
import { type Crop, choosePhoto, WHOLE_PHOTO } from "@/services/studio/photos";
import { type Setting, type Subject, subjectsFor } from "@/services/studio/subjects";
import { useClub } from "./useClub";
import { useSource } from "./useSource";

/** What the coach has changed on one graphic. */
interface Changes {
  edits?: TextEdits;
  caption?: string;
  /** Null takes away a player's own portrait. */
  photoUri?: string | null;
  crop: Crop;
  page: number;
  withScore?: boolean;
  /** The coach goes on without the parents' consent, and so without photo and surname. */
  anonymous?: boolean;
  published?: boolean;
}

export interface Draft extends Changes {
  type: GraphicType;
  source: Source;
  subjects: Subject[];
  subject?: Subject;
  content: Content | Missing | "consent";
  withScore: boolean;
  /** Words were typed, and no picture has been made with them. */
  unsaved: boolean;
  choose(subject: Subject): void;
  change(changes: Partial<Changes>): void;
  addPhoto(): Promise<boolean>;
}

const UNCHANGED: Changes = { crop: WHOLE_PHOTO, page: 0 };

/** The graphic being made. Each type and subject keeps its own changes, so that looking around loses nothing. */
export function useDraft(team: Team, type: GraphicType, { eventId, playerId, scope }: Setting["opened"]): Draft {
  const source = useSource(team);
  const club = useClub(team);
  const format = useFormat();
  // The latest choice first. A match stays chosen from its announcement to its result, and a player likewise.
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [allChanges, setAllChanges] = useState<Record<string, Changes>>({});
  const { subjects, ifNone } = useMemo(
    () => subjectsFor(type, { source, club, format, opened: { eventId, playerId, scope } }),
    [type, source, club, format, eventId, playerId, scope],
  );

  const subject =
    [...chosenIds, eventId, playerId].map((wanted) => subjects.find(({ id }) => id === wanted)).find(Boolean) ??
    subjects[0];
  // Words typed for one score must not go out with the next.
  const standing = type === "score" && subject?.event && matchState(source.records, subject.event);
  const key = JSON.stringify([type, subject?.id, standing && [standing.whistle, standing.score]]);
  const changes = allChanges[key] ?? UNCHANGED;
  const change = (changed: Partial<Changes>): void =>
    setAllChanges((all) => ({ ...all, [key]: { ...(all[key] ?? UNCHANGED), published: false, ...changed } }));

  const withScore = changes.withScore ?? publishesScores(team);
  const unconsented = subject?.player !== undefined && lacksConsent(source, subject.player);
  const contentOf = (): Draft["content"] => {
    if (unconsented && !changes.anonymous) return "consent";
    const content = subject?.content(withScore) ?? ifNone;
    // Consent may be withdrawn on another phone after a photo was added here.
    if (typeof content === "string" || changes.photoUri === undefined || unconsented) return content;
    return { ...content, photoUri: changes.photoUri ?? undefined };
  };

  return {
    ...changes,
    type,
    source,
    subjects,
    subject,
    content: contentOf(),
    withScore,
    unsaved: Object.values(allChanges).some(({ edits, caption, published }) => (edits || caption) && !published),
    choose: ({ id }) => setChosenIds([id, ...chosenIds.filter((other) => other !== id)]),
    change,
    async addPhoto() {
      const squads = subject?.ofClub ? club.teams.map((each) => ({ ...each, today: source.today })) : [source];
      const photoUri = await choosePhoto(squads, subject?.player);
      if (photoUri) change({ photoUri, crop: WHOLE_PHOTO });
      return photoUri !== undefined;
    },
  };
}

import { PERSONAL, type Team } from "@coach/domain";
import { lacksConsent, publishesScores } from "@coach/domain/match";
import type { GraphicType } from "@coach/graphics";
import { useMemo, useState, useSyncExternalStore } from "react";
import { useFormat } from "@/hooks/useFormat";
import { type Changes, changeDraft, draftChanges, onDraftChanged } from "@/services/studio/drafts";
import type { Content, Missing, Source } from "@/services/studio/facts";
import { choosePhoto, WHOLE_PHOTO } from "@/services/studio/photos";
import { stateOfAffairs } from "@/services/studio/stateOfAffairs";
import { type Setting, type Subject, subjectsFor } from "@/services/studio/subjects";
import { useClub } from "./useClub";
import { useSource } from "./useSource";

export interface Draft extends Changes {
  type: GraphicType;
  source: Source;
  subjects: Subject[];
  subject?: Subject;
  content: Content | Missing | "consent";
  withScore: boolean;
  choose(subject: Subject): void;
  change(changes: Partial<Changes>): void;
  addPhoto(): Promise<boolean>;
}

/** The graphic being made. Each type and subject keeps its own changes, so that looking around loses nothing. */
export function useDraft(team: Team, type: GraphicType, { eventId, playerId, scope }: Setting["opened"]): Draft {
  const source = useSource(team);
  const club = useClub(team);
  const format = useFormat();
  // The latest choice first. A match stays chosen from its announcement to its result, and a player likewise.
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const { subjects, ifNone } = useMemo(
    () => subjectsFor(type, { source, club, format, opened: { eventId, playerId, scope } }),
    [type, source, club, format, eventId, playerId, scope],
  );

  const subject =
    [...chosenIds, eventId, playerId].map((wanted) => subjects.find(({ id }) => id === wanted)).find(Boolean) ??
    subjects[0];
  const key = [subject?.ofClub ? PERSONAL : team.id, type, subject?.id].join(" ");
  const stored = useSyncExternalStore(onDraftChanged, () => draftChanges(key));
  const typedFor = subject && stateOfAffairs(source, type, subject);
  const outdated = stored.typedFor === typedFor ? {} : { edits: undefined, caption: undefined, typedFor };
  const changes = { ...stored, ...outdated };
  const change = (changed: Partial<Changes>): void => changeDraft(key, { ...outdated, published: false, ...changed });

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

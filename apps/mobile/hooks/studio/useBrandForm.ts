import { changedFields, clubKitSchema, PERSONAL, setRecord, type Team } from "@coach/domain";
import { type BrandKit, CLUB_KIT_ID, publicTeamName } from "@coach/domain/match";
import type { Brand } from "@coach/graphics";
import { useState } from "react";
import { z } from "zod";
import { type AppForm, useAppForm } from "@/hooks/useAppForm";
import { optionalText, requiredText } from "@/lib/formFields";
import { brandOf } from "@/services/studio/facts";
import { save } from "@/store/save";

/** Instagram takes no more. */
const MOST_HASHTAGS = 30;

export const LONGEST_SHORT_NAME = 24;
export const shortNameField = optionalText(LONGEST_SHORT_NAME).transform((text) => text || undefined);

/** A social network ends a tag at the first mark that is no letter, digit or underscore, so those are left out. */
function hashtagsIn(text: string): string[] {
  const words = text.split(/[\s,;#]+/).map((word) => word.replace(/[!-/:-@[-^`{-~]/g, ""));
  return [...new Set(words.filter(Boolean))].map((word) => `#${word}`);
}

const schema = clubKitSchema.pick({ crestUri: true, primaryColor: true, secondaryColor: true }).extend({
  name: requiredText(80),
  clubName: optionalText(80).transform((text) => text || undefined),
  shortName: shortNameField,
  hashtags: optionalText(600)
    .transform(hashtagsIn)
    .refine((tags) => tags.length <= MOST_HASHTAGS, "studio.brand.tooManyHashtags"),
  sponsorUris: z.array(z.string()),
});

type BrandForm = AppForm<z.input<typeof schema>, z.output<typeof schema>> & {
  /** The kit as it reads so far. */
  brand: Brand;
  saveThen(next: () => void): () => Promise<void>;
};

/** Edits a team's brand, or with `clubKit` the club's. */
export function useBrandForm(team: Team, clubKit: BrandKit | undefined): BrandForm {
  const [before] = useState(() => ({ clubName: undefined, ...(clubKit ?? team) }));
  const form = useAppForm(schema, {
    name: before.name,
    clubName: before.clubName ?? "",
    shortName: before.shortName ?? "",
    crestUri: before.crestUri,
    primaryColor: before.primaryColor,
    secondaryColor: before.secondaryColor,
    hashtags: before.hashtags.join(" "),
    sponsorUris: before.sponsorUris,
  });
  const { hashtags, ...typed } = form.values;
  return {
    ...form,
    brand: brandOf({
      ...typed,
      name: publicTeamName(typed),
      shortName: typed.shortName || undefined,
      hashtags: hashtagsIn(hashtags),
    }),
    saveThen: (next) =>
      form.submit(async (values) => {
        const { clubName: _ofTeam, ...kit } = values;
        const edit = clubKit
          ? setRecord(PERSONAL, "clubKit", CLUB_KIT_ID, kit)
          : setRecord(team.id, "team", team.id, changedFields<typeof values>(before, values));
        if (await save([edit])) next();
      }),
  };
}

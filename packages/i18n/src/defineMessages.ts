import type { Language } from "@coach/domain";

export interface MessageTree {
  [key: string]: string | MessageTree;
}

type SameKeys<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]> };
type SomeKeys<Tree> = { [Key in keyof Tree]?: Tree[Key] extends string ? string : SomeKeys<Tree[Key]> };

export interface Messages<Tree = MessageTree> {
  en: Tree;
  de: NoInfer<SameKeys<Tree>>;
  /** Rewords some messages; the rest fall through to the plain language. */
  punk?: NoInfer<Record<Language, SomeKeys<Tree>>>;
}

/** One feature's texts. A key that German lacks, or that English does not have, is a type error. */
export function defineMessages<Tree extends MessageTree>(messages: Messages<Tree>): Messages<Tree> {
  return messages;
}

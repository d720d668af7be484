export interface Chapter {
  title: string;
  /** Only paragraphs, `##` headings, flat lists and bold. */
  markdown: string;
}

/** In German, and model-written. */
export interface Book {
  id: string;
  title: string;
  subtitle: string;
  chapters: Chapter[];
}

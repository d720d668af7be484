import { usePreference } from "@/hooks/usePreference";

export const NO_CHAPTER = -1;

/** The index of a book's marked chapter. */
export function useBookmark(bookId: string): [number, (chapter: number) => void] {
  return usePreference<number>(`reading.bookmark.${bookId}`, NO_CHAPTER);
}

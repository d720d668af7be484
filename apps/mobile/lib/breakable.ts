/** Lets a name such as "Niederhausen/Oberdorf" wrap after its slash, where a browser would break it mid-word. */
export function breakable(name: string): string {
  return name.replace(/(\p{L}{4}\/)(?=\p{L})/gu, "$1\u200B");
}

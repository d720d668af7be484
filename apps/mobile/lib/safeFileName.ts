/** Team and opponent names go into file names, slashes and all. */
export function safeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{N}._-]+/gu, "-");
}

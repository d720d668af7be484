/** The stamp one millisecond after another, or the epoch after none. */
export function stampAfter(stamp: string | undefined): string {
  return new Date(stamp ? Date.parse(stamp) + 1 : 0).toISOString();
}

export function laterStamp(a: string, b: string): string {
  return a > b ? a : b;
}

export function earlierStamp(a: string, b: string): string {
  return a < b ? a : b;
}

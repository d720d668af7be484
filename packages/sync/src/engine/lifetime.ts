/** The span in which some work is wanted. Like an `AbortSignal`, which plain TypeScript does not have. */
export class Lifetime {
  ended = false;
  private readonly listeners = new Set<() => void>();

  /** Ends with its parent, if not sooner. */
  constructor(parent?: Lifetime) {
    if (parent) this.onEnd(parent.onEnd(() => this.end()));
  }

  /** Gives the function that removes the listener again. */
  onEnd(listener: () => void): () => void {
    if (this.ended) listener();
    else this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  end(): void {
    if (this.ended) return;
    this.ended = true;
    for (const listener of [...this.listeners]) listener();
    this.listeners.clear();
  }
}

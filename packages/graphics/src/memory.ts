/** Keeps results by key, and forgets them all when there are `limit`, so that memory stays flat. */
export function memory<Value>(limit: number): (key: string, compute: () => Value) => Value {
  const known = new Map<string, Value>();
  return (key, compute) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= limit) known.clear();
      value = compute();
      known.set(key, value);
    }
    return value;
  };
}

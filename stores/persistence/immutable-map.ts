/** Bounds what a change copies. A longer list of changes is folded into a new base. */
const MAX_RECENT_VALUE_COUNT = 200;

/** A map that is never modified. `withValues` returns a new one, and shares the large base with it. */
export class ImmutableMap<Value> {
  constructor(
    private readonly getKey: (value: Value) => string,
    private readonly base: ReadonlyMap<string, Value> = new Map(),
    private readonly recent: ReadonlyMap<string, Value> = new Map(),
  ) {}

  get(key: string): Value | undefined {
    return this.recent.get(key) ?? this.base.get(key);
  }

  listValues(): Value[] {
    const { base, recent } = this;
    const values: Value[] = [];
    base.forEach((value, key) => values.push(recent.get(key) ?? value));
    recent.forEach((value, key) => {
      if (!base.has(key)) values.push(value);
    });
    return values;
  }

  withValues(values: readonly Value[]): ImmutableMap<Value> {
    const { getKey, base, recent } = this;
    const fitsRecent = recent.size + values.length <= MAX_RECENT_VALUE_COUNT;
    const map = fitsRecent ? mergeMaps(recent) : mergeMaps(base, recent);
    for (const value of values) map.set(getKey(value), value);
    return fitsRecent ? new ImmutableMap(getKey, base, map) : new ImmutableMap(getKey, map);
  }

  withoutKeys(keys: readonly string[]): ImmutableMap<Value> {
    if (keys.every((key) => this.get(key) === undefined)) return this;
    const map = mergeMaps(this.base, this.recent);
    keys.forEach((key) => map.delete(key));
    return new ImmutableMap(this.getKey, map);
  }

  get size(): number {
    const newKeys = Array.from(this.recent.keys()).filter((key) => !this.base.has(key));
    return this.base.size + newKeys.length;
  }
}

/** On Hermes, `forEach` is faster than the iterator that `new Map(map)` uses. */
function mergeMaps<Value>(...maps: ReadonlyMap<string, Value>[]): Map<string, Value> {
  const merged = new Map<string, Value>();
  for (const map of maps) map.forEach((value, key) => merged.set(key, value));
  return merged;
}

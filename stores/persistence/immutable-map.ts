/** Bounds what a change copies. A longer list of changes is folded into a new base. */
const MAX_RECENT_ENTRY_COUNT = 200;

/** A map that is never modified. `withEntries` returns a new one, and shares the large base with it. */
export class ImmutableMap<Value> {
  constructor(
    private readonly base: ReadonlyMap<string, Value> = new Map(),
    private readonly recent: ReadonlyMap<string, Value> = new Map(),
  ) {}

  get(key: string): Value | undefined {
    return this.recent.get(key) ?? this.base.get(key);
  }

  listValues(): Value[] {
    return Array.from((this.recent.size > 0 ? this.copyToMap() : this.base).values());
  }

  withEntries(entries: readonly (readonly [string, Value])[]): ImmutableMap<Value> {
    const fitsRecent = this.recent.size + entries.length <= MAX_RECENT_ENTRY_COUNT;
    const map = fitsRecent ? new Map(this.recent) : this.copyToMap();
    entries.forEach(([key, value]) => map.set(key, value));
    return fitsRecent ? new ImmutableMap(this.base, map) : new ImmutableMap(map);
  }

  withoutKeys(keys: readonly string[]): ImmutableMap<Value> {
    if (keys.every((key) => this.get(key) === undefined)) return this;
    const map = this.copyToMap();
    keys.forEach((key) => map.delete(key));
    return new ImmutableMap(map);
  }

  get size(): number {
    const newKeys = Array.from(this.recent.keys()).filter((key) => !this.base.has(key));
    return this.base.size + newKeys.length;
  }

  private copyToMap(): Map<string, Value> {
    const map = new Map(this.base);
    this.recent.forEach((value, key) => map.set(key, value));
    return map;
  }
}

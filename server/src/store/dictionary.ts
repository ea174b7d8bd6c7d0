/** Values stored once and known by their place in a list. The first stands for "none". */
export class Dictionary<Value> {
  private readonly ids = new Map<string, number>();
  private indexed = 0;
  readonly values: Value[];

  constructor(
    none: Value,
    private readonly keyOf: (value: Value) => string,
  ) {
    this.values = [none];
  }

  /** Takes in what was added to `values`. Called ahead, it spares the first draft the work. */
  indexValues(): void {
    for (; this.indexed < this.values.length; this.indexed++) {
      this.ids.set(this.keyOf(this.values[this.indexed]!), this.indexed);
    }
  }

  /** Numbers new values without keeping them: they count only once the database has them. */
  draft(): { idOf(value: Value): number; added: { id: number; value: Value }[] } {
    this.indexValues();
    const drafted = new Map<string, number>();
    const added: { id: number; value: Value }[] = [];
    const idOf = (value: Value): number => {
      const key = this.keyOf(value);
      const known = this.ids.get(key) ?? drafted.get(key);
      if (known !== undefined) return known;
      const id = this.values.length + added.length;
      drafted.set(key, id);
      added.push({ id, value });
      return id;
    };
    return { idOf, added };
  }
}

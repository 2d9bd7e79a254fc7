/** In metres: east and north of the meeting point, or along the route with `y` at 0. */
export interface Spot {
  readonly x: number;
  readonly y: number;
  /** How far from here the rider may really be. */
  readonly doubtM?: number;
}

export const gapBetween = (a: Spot, b: Spot): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Parts riders wherever the gap is surely wider than `linkM`. */
export function bunchesOf<Rider extends Spot>(riders: readonly Rider[], linkM: number): Rider[][] {
  const left = new Set(riders);
  const bunches: Rider[][] = [];
  for (const first of left) {
    left.delete(first);
    const bunch = [first];
    for (const one of bunch) {
      for (const other of left) {
        if (gapBetween(one, other) > linkM + Math.max(one.doubtM ?? 0, other.doubtM ?? 0)) continue;
        left.delete(other);
        bunch.push(other);
      }
    }
    bunches.push(bunch);
  }
  return bunches;
}

export function least<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.min(...measures))];
}

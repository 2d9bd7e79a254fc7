export const RANKS = [
  { name: 'rookie', fromKm: 0 },
  { name: 'rider', fromKm: 50 },
  { name: 'cruiser', fromKm: 250 },
  { name: 'veteran', fromKm: 1000 },
  { name: 'legend', fromKm: 5000 },
] as const;

type Rank = (typeof RANKS)[number];

/** An index into RANKS. */
export function rankLevelFor(totalKm: number): number {
  return RANKS.slice(1).filter((rank) => totalKm >= rank.fromKm).length;
}

export function rankAt(level: number): Rank {
  return RANKS[level] ?? RANKS[0];
}

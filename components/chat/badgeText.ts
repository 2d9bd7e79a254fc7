const MOST_SHOWN = 99;

export const badgeText = (count: number): string =>
  count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);

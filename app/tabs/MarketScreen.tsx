import type { ReactElement } from 'react';

export function MarketScreen(): ReactElement | null {
  return null;
}

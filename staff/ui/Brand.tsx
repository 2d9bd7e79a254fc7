import type { ReactElement } from 'react';

import { MARK_PATH, MARK_SIZE, MARK_TILE_RADIUS } from '@/components/brand/mark';
import { BRAND } from '@/constants/colors';

export function Brand(): ReactElement {
  return (
    <div className="brand">
      <svg aria-hidden viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <rect width={MARK_SIZE} height={MARK_SIZE} rx={MARK_TILE_RADIUS} fill={BRAND.teal} />
        <path d={MARK_PATH} fill={BRAND.gold} fillRule="evenodd" />
      </svg>
      Voltflock
    </div>
  );
}

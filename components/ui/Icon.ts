import type { ComponentType } from 'react';

/** A Heroicon. Import each from its own file: the package's index would bundle all of them. */
export type Icon = ComponentType<{ size?: number; color?: string }>;

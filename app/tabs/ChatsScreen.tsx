import type { ReactElement } from 'react';

export function ChatsScreen(): ReactElement | null {
  return null;
}

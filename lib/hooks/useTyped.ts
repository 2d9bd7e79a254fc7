import { useStore } from 'zustand';

import { useSession } from '@/providers/contexts';

/** Text that stays where it was typed, through a kill too, until it is sent or cleared. */
export function useTyped(where: string): [string, (text: string) => void] {
  const { typed } = useSession();
  function setText(text: string): void {
    const { [where]: _, ...elsewhere } = typed.getState();
    typed.setState(text ? { ...elsewhere, [where]: text } : elsewhere, true);
  }
  return [useStore(typed, (texts) => texts[where] ?? ''), setText];
}

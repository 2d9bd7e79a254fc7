import { declaredScreens } from '../support/declaredScreens';
import { NEWCOMER } from './newcomer';
import { GROUP_RIDE, MAP, RIDE } from './riding';
import { CHATS, FEED, MARKET } from './social';
import type { Stop } from './stop';
import { everyStop } from './walk';
import { YOU } from './you';

export { NEWCOMER };

/** For the rider of `liveALife`. Each can be walked alone, from any tab. */
export const SIGNED_IN: readonly Stop[] = [YOU, MAP, FEED, CHATS, MARKET, RIDE, GROUP_RIDE];

export function screensLeftOut(): string[] {
  // Tabs only holds the five tabs.
  const visited = ['Tabs', ...everyStop([NEWCOMER, ...SIGNED_IN]).map(({ name }) => name)];
  return declaredScreens().filter((screen) => !visited.includes(screen));
}

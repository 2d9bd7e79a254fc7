import { conversationIdSchema } from './chat/conversation';
import { idSchema } from './id';

const SECTIONS = ['riders', 'posts', 'routes', 'meetups', 'clans', 'listings', 'chats'] as const;
export type Section = (typeof SECTIONS)[number];

interface Destination {
  readonly section: Section;
  readonly id: string;
}

/** Where shared links live on the app's domain. app.config.ts and firebase.json name it too. */
export const LINKS_FOLDER = '/open/';

const PATH = new RegExp(`(?:^|/)(${SECTIONS.join('|')})/([^/?#]+)`);

export const pathTo = (section: Section, id: string): string => `${section}/${id}`;

/** Where a link or a bare path leads, whatever its scheme and host. */
export function destinationOf(link: string): Destination | null {
  const [, section, written] = PATH.exec(link) ?? [];
  const id = (section === 'chats' ? conversationIdSchema : idSchema).safeParse(written).data;
  return id ? { section: section as Section, id } : null;
}

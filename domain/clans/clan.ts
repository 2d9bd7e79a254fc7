import { z } from 'zod';

import { idSchema } from '../id';
import { photoSchema } from '../media/media';
import { filled, lineOf } from '../text';

export const CLAN_LIMITS = {
  longestClanName: 40,
  shortestTag: 2,
  longestTag: 5,
  mostMembers: 50,
} as const;

const TAG = new RegExp(
  `^(\\p{L}\\p{M}*){${CLAN_LIMITS.shortestTag},${CLAN_LIMITS.longestTag}}$`,
  'u',
);

export const clanFormSchema = z.strictObject({
  id: idSchema,
  name: filled(lineOf(CLAN_LIMITS.longestClanName)),
  tag: lineOf(4 * CLAN_LIMITS.longestTag, 'clans:problems.tag')
    .transform((typed) => typed.normalize('NFKC').toUpperCase())
    .refine((tag) => TAG.test(tag), 'clans:problems.tag'),
  emblem: photoSchema.nullable(),
});

/** `clans/{id}`. */
export interface Clan extends Readonly<z.output<typeof clanFormSchema>> {
  readonly leaderId: string;
  /** The longest-standing first. */
  readonly memberIds: readonly string[];
  readonly memberCount: number;
  /** The week that `weeklyKm` is of. In any later week, the clan has not ridden yet. */
  readonly week: string;
  readonly weeklyKm: number;
  /** Of its name and tag. */
  readonly prefixes: readonly string[];
  readonly hidden: boolean;
}

/** What a clan is found by. */
export const namesOf = ({ name, tag }: Pick<Clan, 'name' | 'tag'>): string => `${name} ${tag}`;

/** `clanRequests/{clanId}_{userId}`: a membership that one side wants, until the other agrees. */
export interface ClanRequest {
  readonly id: string;
  readonly clanId: string;
  readonly userId: string;
  readonly status: 'requested' | 'invited';
  readonly createdAt: number;
}

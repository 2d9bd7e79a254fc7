import type { ClanRequest } from '@/domain/clans/clan';

import { LIGHTS } from '../../art/pictures/lights';
import { acrossTheWater, harbour } from '../../art/pictures/scenes';
import type { Drawing } from '../../art/pictures/shapes';
import { sampleUid } from '../../riders/cast';
import { type Handle, HANDLES } from '../looks';
import type { Habit, Sample } from '../stage';
import { uploadPicture } from '../upload';

interface SampleClan {
  readonly id: string;
  readonly name: string;
  readonly tag: string;
  readonly leader: Handle;
  readonly members: readonly Handle[];
  readonly drawing?: Drawing;
}

// Some riders are in none, so that there is someone to invite.
const CLANS: readonly SampleClan[] = [
  {
    id: 'lakefront-larks',
    name: 'Lakefront Larks',
    tag: 'LARK',
    leader: 'marisol_v',
    members: ['amara_o', 'siobhan', 'bea'],
    drawing: harbour(LIGHTS.dawn),
  },
  {
    id: 'night-owls',
    name: 'Loop Night Owls',
    tag: 'OWL',
    leader: 'loop_owl',
    members: ['deshawn312', 'yusuf_d'],
    drawing: acrossTheWater(LIGHTS.night),
  },
  {
    id: 'pilsen-voltios',
    name: 'Voltios de Pilsen',
    tag: 'VDP',
    leader: 'pilsen_nico',
    members: ['tomek'],
  },
];

export const samples: readonly Sample[] = CLANS.map(({ leader, members, drawing, ...form }) => ({
  id: `clan-${form.id}`,
  async make({ as }) {
    const emblem = drawing
      ? await uploadPicture(
          as(leader),
          { drawing, crop: 'square', alt: '' },
          { full: 360, card: 360 },
        )
      : null;
    await as(leader).call('saveClan', { ...form, emblem });
    for (const member of members) {
      const pair = { clanId: form.id, riderId: sampleUid(member) };
      await as(member).call('proposeMember', pair);
      await as(leader).call('proposeMember', pair);
    }
  },
}));

/** Sample leaders accept every request, and sample riders every invitation. */
const sayYes: Habit = ({ as, db }) => {
  const stop = db.collection('clanRequests').onSnapshot((found) => {
    for (const { type, doc } of found.docChanges()) {
      const { clanId, userId: riderId, status } = doc.data() as ClanRequest;
      const rider = HANDLES.find((handle) => sampleUid(handle) === riderId);
      const leader = CLANS.find(({ id }) => id === clanId)?.leader;
      const asked = status === 'invited' ? rider : !rider && leader;
      if (type === 'added' && asked)
        as(asked).call('proposeMember', { clanId, riderId }).catch(console.error);
    }
  }, console.error);
  return { stop: async () => stop() };
};

export const habits: readonly Habit[] = [sayYes];

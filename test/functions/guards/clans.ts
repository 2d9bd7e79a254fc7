import type { Guards } from './guard';

const pair = {
  input: { clanId: 'owls', riderId: 'ben' },
  wrong: [{ clanId: 'owls_ben' }, { riderId: 'a/b' }],
};

export const CLANS = {
  saveClan: {
    input: { id: 'owls', name: 'Night Owls', tag: 'owl', emblem: null },
    wrong: [{ name: ' ' }, { tag: 'O' }, { tag: 'OWL5' }, { emblem: 'owl.jpg' }],
  },
  proposeMember: pair,
  dropMember: pair,
  handOverClan: pair,
} satisfies Guards;

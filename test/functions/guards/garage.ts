import type { Guards } from './guard';

export const GARAGE = {
  readRanking: {
    input: { span: 'week', reach: 'city' },
    wrong: [{ span: 'year' }, { reach: 'clan' }],
  },
  saveScooter: {
    input: {
      id: 'scooter-1',
      make: 'NIU',
      model: 'KQi3',
      year: null,
      photos: [],
      mods: [],
      startKm: 0,
    },
    wrong: [{ id: 'ann_1' }, { make: ' ' }, { year: 24 }, { mods: [''] }, { startKm: -1 }],
  },
  deleteScooter: { input: { id: 'scooter-1' }, wrong: [{ id: 'ann_1' }] },
} satisfies Guards;

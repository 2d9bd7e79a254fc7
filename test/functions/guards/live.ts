import type { Guards } from './guard';

export const LIVE = {
  openLive: { input: { appearanceId: 'morning' } },
  closeLive: { input: { appearanceId: 'morning' }, notActive: 'ok' },
  readPositions: { input: { liveIds: ['any'] } },
  tellTime: { input: {}, signedOut: 'ok', notActive: 'ok' },
} satisfies Guards;

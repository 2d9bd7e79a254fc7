import { portrait } from '../art/pictures/people';
import { type Handle, HANDLES, LOOKS } from './looks';
import type { Sample } from './stage';
import { uploadPicture } from './upload';

const BIOS: Record<Handle, string> = {
  marisol_v: 'On the lakefront before the joggers. Nurse, early riser.',
  deshawn312: 'South Side to the Loop, five days a week.',
  priya_rides: 'Slow miles, good chai.',
  tomek: 'I fix scooters in my garage. Bring pierogi.',
  hana_k: 'New in Chicago, and new to this.',
  loop_owl: 'The streets are best after ten.',
  amara_o: 'I lead the ride where nobody gets left behind.',
  yusuf_d: 'Architect. Will stop for any bridge.',
  bea: '',
  wei_on_wheels: 'Keeping a spreadsheet of my battery so you don’t have to.',
  pilsen_nico: 'Murals, tacos, 18th Street.',
  siobhan: 'Galway to Chicago. Still looking the wrong way at junctions.',
  volt_jules: 'Chasing sunsets on 500 watts.',
  noor_h: 'من عمّان إلى شيكاغو',
};

export const PROFILES: readonly Sample[] = HANDLES.map((handle) => ({
  id: `profile-${handle}`,
  async make({ as }) {
    const picture = { drawing: portrait(LOOKS[handle]), crop: 'square', alt: '' } as const;
    const avatar = await uploadPicture(as(handle), picture, { full: 360, card: 360 });
    await as(handle).call('updateProfile', { avatar, bio: BIOS[handle] });
  },
}));

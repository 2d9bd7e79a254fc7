import { SIGNED_IN } from '../tour';
import { liveALife } from '../tour/life';
import type { Stop } from '../tour/stop';
import { walk, wayTo } from '../tour/walk';
import { untilCached } from './feed';
import { expect, test } from './fixtures';
import { storageOfUsedPhone } from './usedPhone';

const MAIN: readonly Stop['name'][] = [
  'Route',
  'World',
  'Meetup',
  'Clan',
  'Garage',
  'PrivateAreas',
  'Post',
  'Chat',
  'Listing',
];

test('after an offline restart, screens show their last data under the banner', async ({
  newPhone,
  town,
}) => {
  const life = await liveALife(town);
  const phone = await newPhone({ stored: await storageOfUsedPhone(life.rider.uid, town) });
  const stops = wayTo(SIGNED_IN, ({ name }) => MAIN.includes(name));
  const banner = phone.text('Offline');
  await walk(stops, phone, life, () => expect(banner).toBeHidden());
  await untilCached(phone, 'Commuter scooter');

  await phone.world('setOffline', true);
  await phone.open();
  // The walk itself waits for each stop's data.
  await walk(stops, phone, life, ({ name }) => expect(banner, name).toBeVisible());
});

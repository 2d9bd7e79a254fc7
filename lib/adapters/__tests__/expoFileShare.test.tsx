import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileShare } from '../expoFileShare';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a shared file outlasts its sheet, and goes when the next is shared', async () => {
  for (const name of ['first.gpx', 'second.gpx'])
    await expoFileShare.share({ name, type: 'application/gpx+xml', text: `جولة ${name}` });

  const [first, second] = jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
  expect(shareAsync).toHaveBeenLastCalledWith(second?.uri, { mimeType: 'application/gpx+xml' });
  expect([first?.exists, await second?.text()]).toEqual([false, 'جولة second.gpx']);
});

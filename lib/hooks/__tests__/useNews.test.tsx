import { renderHook } from '@testing-library/react-native';

import { open, phone, startAndRide } from '@/lib/services/__tests__/story';

import { useNews } from '../useNews';

const mockSession = () => phone.session;
jest.mock('@/providers/contexts', () => ({ useSession: () => mockSession() }));
jest.mock('@tanstack/react-query', () => ({ useQueryClient: jest.fn() }));
jest.mock('sonner-native', () => ({}));
jest.mock('../useLinks', () => ({ useOpenLink: jest.fn() }));
jest.mock('../cachedPages', () => ({ placeRow: jest.fn() }));
jest.mock('../usePosts', () => ({ useRereadPost: jest.fn() }));

test('during a ride, the phone sounds only for a meetup that moved or was cancelled', async () => {
  await open();
  await startAndRide(20);
  const listen = jest.spyOn(phone.session.inbox, 'listen');
  renderHook(() => useNews(() => null));
  const [hasTold] = listen.mock.lastCall!;

  const kinds = ['like', 'message', 'call', 'meetupChanged', 'meetupCancelled'];
  const sounded = kinds.filter((kind) => !hasTold({ id: kind, kind, link: 'meetups/a' } as never));
  expect(sounded).toEqual(['meetupChanged', 'meetupCancelled']);
});

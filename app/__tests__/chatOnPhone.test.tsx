import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { simulatedVoice } from '@/dev/voice/simulatedVoice';
import type { VoiceTransport } from '@/lib/ports/VoiceTransport';
import { open, parcels, phone, wait } from '@/lib/services/__tests__/story';
import type { Services } from '@/lib/services/Services';

import { Root } from '../Root';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'voltflock://chats/direct_ann_bob',
  clearInitialURL: () => undefined,
  addEventListener: () => ({ remove: () => undefined }),
}));

const MapSurface: Services['MapSurface'] = () => null;

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => wait(1000));
}

async function launchIntoChat(voice?: VoiceTransport) {
  phone.voice = voice;
  await open();
  const services = { ...phone.device, MapSurface } as Services;
  render(<Root services={services} runtime={phone.runtime} />);
  await act(() => wait(1000));
  await press('Continue');
}

test('without a voice transport, a chat takes messages and has no call button', async () => {
  await launchIntoChat();
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Hello');
  await press('Send');
  expect(parcels()).toMatchObject([{ kind: 'message', content: { text: 'Hello' } }]);
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('with one, a call takes the screen until it is hung up', async () => {
  await launchIntoChat(simulatedVoice());
  await press('Call');
  expect(screen.getByText('Calling…')).toBeOnTheScreen();
  await press('Hang up');
  expect(screen.queryByText('Calling…')).toBeNull();
});

import { Camera } from 'expo-camera';
import { AppState } from 'react-native';

import type { CameraGate } from '@/lib/ports/CameraGate';

export const expoCamera: CameraGate = {
  recordsVideo: true,
  async read() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'allowed';
    return canAskAgain ? 'unasked' : 'denied';
  },
  ask: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'allowed' : 'denied'),
  askMicrophone: async () => (await Camera.requestMicrophonePermissionsAsync()).granted,
  onStale(listener) {
    const returns = AppState.addEventListener('change', (now) => now === 'active' && listener());
    return () => returns.remove();
  },
};

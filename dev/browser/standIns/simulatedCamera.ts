import type { CameraGate } from '@/lib/ports/CameraGate';

import type { PhoneStore } from '../simulator/phoneStore';

/** The permission is simulated. The picture is the computer's webcam, of which Expo takes photos only. */
export function simulatedCamera(phone: PhoneStore): CameraGate {
  const access = () => phone.getState().cameraAccess;
  return {
    recordsVideo: false,
    read: async () => access(),
    async ask() {
      if (access() === 'unasked') phone.setState({ cameraAccess: 'allowed' });
      return access();
    },
    askMicrophone: async () => false,
    onStale: (listener) =>
      phone.subscribe((now, before) => now.cameraAccess !== before.cameraAccess && listener()),
  };
}

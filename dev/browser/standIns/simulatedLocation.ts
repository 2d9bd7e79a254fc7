import type { Clock } from '@/lib/ports/Clock';
import type { LocationSource } from '@/lib/ports/LocationSource';

import type { GpsReceiver } from '../simulator/GpsReceiver';
import { openSettings, type PhoneStore } from '../simulator/phoneStore';
import { standingFix } from '../simulator/scripts';

export function simulatedLocation(
  phone: PhoneStore,
  receiver: GpsReceiver,
  clock: Clock,
): LocationSource {
  return {
    async readPermissions() {
      const { access, always } = phone.getState();
      return { access, always };
    },
    async askWhileUsing() {
      // Like a phone, it does not ask again once the rider has answered.
      if (phone.getState().access === 'unasked') phone.setState({ access: 'precise' });
    },
    async askAlways() {
      if (phone.getState().access === 'precise') phone.setState({ always: true });
    },
    onPermissionsStale: (listener) =>
      phone.subscribe((now, before) => {
        if (now.access !== before.access || now.always !== before.always) listener();
      }),
    openSystemSettings: async () => openSettings(phone),
    findRoughly: async () => phone.getState().place,
    watch(listener) {
      receiver.watchers.add(listener);
      const [first] = receiver.received([standingFix(phone.getState().place, clock.now())]);
      if (first) listener(first);
      return () => void receiver.watchers.delete(listener);
    },
    deliverTo(recorder) {
      receiver.recorder = recorder;
    },
    async startRecording() {
      phone.setState({ recording: true });
    },
    async stopRecording() {
      if (phone.getState().recording) {
        phone.setState({ recording: false, recordedUntil: clock.now() });
      }
    },
  };
}

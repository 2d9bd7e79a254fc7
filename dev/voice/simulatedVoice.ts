import type { VoiceTransport } from '@/lib/ports/VoiceTransport';

const CONNECTS_IN_MS = 400;

interface SimulatedVoice extends VoiceTransport {
  /** The call in which the microphone would be heard. */
  heardIn(): string | null;
}

/** Goes through the steps of a connected call, and carries no sound. */
export function simulatedVoice(): SimulatedVoice {
  let line: { callId: string; connected: boolean; muted: boolean } | null = null;
  return {
    async join(callId) {
      const joining = (line = { callId, connected: false as boolean, muted: false });
      await new Promise((resolve) => setTimeout(resolve, CONNECTS_IN_MS));
      joining.connected = true;
    },
    async leave() {
      line = null;
    },
    async mute(muted) {
      if (line) line.muted = muted;
    },
    heardIn: () => (line?.connected && !line.muted ? line.callId : null),
  };
}

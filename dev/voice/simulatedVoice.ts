import type { VoiceTransport } from '@/lib/ports/VoiceTransport';

export const simulatedVoice = (): VoiceTransport | undefined => undefined;

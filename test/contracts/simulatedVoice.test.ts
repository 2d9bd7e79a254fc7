import { simulatedVoice } from '@/dev/voice/simulatedVoice';

import { testVoiceContract } from './voiceContract';

testVoiceContract(simulatedVoice);

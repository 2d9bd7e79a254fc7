import * as Haptics from 'expo-haptics';

import { reportError } from './reportError';

export function tick(): void {
  Haptics.selectionAsync().catch(reportError);
}

/** Strong enough to feel through a glove. */
export function thud(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(reportError);
}

import type { Language } from '@/domain/rider/preferences';
import { i18n } from '@/lib/i18n';
import { speak } from '@/lib/i18n/languages';
import { reportError } from '@/lib/utils/reportError';

import type { Runtime } from './runtime';

/** Speaks the signed-in rider's language, or else the phone's. Notifications need it without a screen. */
export function followLanguage(account: Runtime['account'], phoneLanguage: Language): void {
  const switchTo = (language: Language | undefined): void => {
    if (language && language !== i18n.language) speak(language).catch(reportError);
  };

  switchTo(phoneLanguage);
  account.subscribe((current) => {
    if (current.phase !== 'open') return switchTo(phoneLanguage);
    const { state } = current.session.preferences;
    switchTo(state.getState().value?.lang);
    state.subscribe(({ value }) => switchTo(value?.lang));
  });
}

import { type ReactElement, type ReactNode, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { directionOfLanguage } from '@/domain/direction';
import { i18n } from '@/lib/i18n';
import { spokenLanguage } from '@/lib/i18n/languages';
import { LanguageContext } from '@/providers/language';

import { Directed } from './Directed';

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Gives the app its texts and its direction. Both change without a restart. */
export function InLanguage({ children }: { readonly children: ReactNode }): ReactElement {
  const language = useSyncExternalStore(watchLanguage, spokenLanguage);
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <Directed dir={directionOfLanguage(language)} lang={language} style={styles.app}>
          {children}
        </Directed>
      </LanguageContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

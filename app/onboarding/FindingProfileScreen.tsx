import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/Page';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { useColors } from '@/lib/hooks/useTheme';
import { useSession } from '@/providers/contexts';

/** Shown until this phone knows whether the rider has a profile. */
export function FindingProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const colors = useColors();
  const { preferences } = useSession();
  const failed = useStore(preferences.state, ({ value, refreshFailed }) => !value && refreshFailed);
  return (
    <Page footer={failed && <SignOutButton />}>
      {failed ? (
        <ErrorState title={t('loadFailed')} onRetry={preferences.refresh} />
      ) : (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.tint}
          style={styles.spinner}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';

import { PasskeySignIn } from '@/components/auth/PasskeySignIn';
import { WelcomeTour } from '@/components/auth/WelcomeTour';
import { BrandMark } from '@/components/brand/BrandMark';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';

import type { ScreenProps } from '../navigation/Stack';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Page
      footer={
        <>
          <Button
            label={t('continue')}
            icon={EnvelopeIcon}
            onPress={() => navigation.navigate('Email')}
          />
          <PasskeySignIn />
        </>
      }
    >
      <View style={styles.brand}>
        <BrandMark size={SIZE.largeIcon} />
        <Text type="title">{t('appName')}</Text>
      </View>
      <WelcomeTour />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});

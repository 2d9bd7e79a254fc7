import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/layout';
import { FADE_MS } from '@/constants/motion';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { themedStyles, useIsCramped } from '@/lib/hooks/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Question {
  readonly title: string;
  readonly body: string;
  /** The label of the button that goes ahead. */
  readonly action: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks before a step that cannot be undone. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function DialogHost({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useIsCramped() ? SPACE.lg : SPACE.xxl;
  const [open, setOpen] = useState<(Question & { settle(agreed: boolean): void }) | null>(null);
  const confirm: Confirm = (question) => new Promise((settle) => setOpen({ ...question, settle }));

  function answer(agreed: boolean): void {
    open?.settle(agreed);
    setOpen(null);
  }
  const cancel = (): void => answer(false);
  useBackButton(open !== null, cancel);

  return (
    <ConfirmContext value={confirm}>
      {/* Left to collapse, this view would come and go natively, and remount the whole app. */}
      <View collapsable={false} style={styles.app} aria-hidden={open !== null}>
        {children}
      </View>
      {open && (
        <Animated.View entering={FadeIn.duration(FADE_MS)} style={[styles.scrim, { padding }]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={cancel} />
          <Card role="alertdialog" aria-modal aria-label={open.title} style={styles.dialog}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
              <Text type="title" role="heading" centred>
                {open.title}
              </Text>
              <Text color="secondText" centred>
                {open.body}
              </Text>
            </ScrollView>
            <View style={styles.actions}>
              <Button label={open.action} look="danger" onPress={() => answer(true)} />
              <Button label={t('cancel')} look="plain" size="small" onPress={cancel} />
            </View>
          </Card>
        </Animated.View>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((colors) => ({
  app: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  words: { gap: SPACE.sm },
  dialog: {
    maxHeight: '90%',
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
  },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));

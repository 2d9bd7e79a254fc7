import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { themedStyles } from '@/lib/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  readonly title: string;
  readonly children: ReactNode;
  onClose(): void;
}

const MOST_HEIGHT = 0.85;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // Screen readers use the Close button; the library's own labels are in English only.
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().ground]} />;
}

function Grabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

/** Slides up when it is mounted and away when it is unmounted. */
export function Sheet({ title, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheetModal>(null);
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    sheet.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);
  useBackButton(true, onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      detached
      stackBehavior="push"
      bottomInset={Math.max(insets.bottom, SPACE.sm)}
      maxDynamicContentSize={height * MOST_HEIGHT}
      animationConfigs={SPRING.settle}
      style={styles.sheet}
      backgroundComponent={Ground}
      backdropComponent={Backdrop}
      handleComponent={Grabber}
      // Once unmounted, another sheet may be open, and it must not be the one to close.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.top}>
            <Text type="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t('close')} icon={XMarkIcon} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    marginHorizontal: SPACE.sm,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1, marginStart: SPACE.xs },
  ground: { borderRadius: RADIUS.sheet, backgroundColor: colors.card, pointerEvents: 'none' },
}));

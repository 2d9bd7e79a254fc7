import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { raised, themedStyles } from '@/lib/hooks/useTheme';

import { Grabber } from './Grabber';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  readonly title: string;
  /** Shown in place of the title. */
  readonly heading?: ReactNode;
  /** Leaves what is behind it undimmed. */
  readonly overMap?: boolean;
  readonly children: ReactNode;
  onClose(): void;
}

const MOST_HEIGHT = 0.85;
/** iOS gives no touches to a view that is any fainter. */
const FAINTEST_TOUCHABLE = 0.02;

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactElement {
  // Screen readers use the Close button; the library's own labels are in English only.
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().ground]} />;
}

function ClearBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={FAINTEST_TOUCHABLE} />;
}

/** Slides up when it is mounted and away when it is unmounted. */
export function Sheet({ title, heading, overMap, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef<BottomSheetModal>(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    const modal = sheet.current;
    modal?.present();
    return () => {
      mounted.current = false;
      // The library's own closing gives way to a change of height, and the sheet would stay open.
      modal?.forceClose();
    };
  }, []);
  useBackButton(true, onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      detached
      stackBehavior="push"
      bottomInset={Math.max(insets.bottom, SPACE.sm)}
      maxDynamicContentSize={height * MOST_HEIGHT}
      animationConfigs={SPRING.settle}
      style={styles.sheet}
      backgroundComponent={Ground}
      backdropComponent={overMap ? ClearBackdrop : Backdrop}
      handleComponent={Grabber}
      // Once unmounted, another sheet may be open, and it must not be the one to close.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView style={styles.clip}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.top}>
            <View style={styles.title}>
              {heading ?? (
                <Text type="title" role="heading">
                  {title}
                </Text>
              )}
            </View>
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
  clip: { borderBottomStartRadius: RADIUS.sheet, borderBottomEndRadius: RADIUS.sheet },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  ground: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...raised(colors),
    pointerEvents: 'none',
  },
}));

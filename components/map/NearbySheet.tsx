import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StartRideButton } from '@/components/ride/StartRideButton';
import { FittedText } from '@/components/ui/FittedText';
import { Grabber } from '@/components/ui/Grabber';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { SPRING } from '@/constants/motion';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { useIsOnScreen } from '@/lib/hooks/useIsOnScreen';
import type { LiveMapState } from '@/lib/hooks/useLiveMap';
import { useOwnRider } from '@/lib/hooks/useRiders';
import { raised, themedStyles, useIsRoomy } from '@/lib/hooks/useTheme';

import { FindCompany } from './FindCompany';
import { NearbyList } from './NearbyList';

interface Props {
  readonly live: LiveMapState;
  /** How far above the bottom edge it floats. */
  readonly lift: number;
  /** The height that shows while it is closed. */
  readonly peek: number;
  onPeek(height: number): void;
}

/** Peeks above the tab bar with how many are riding nearby, and opens into their list. */
export function NearbySheet({ live, lift, peek, onPeek }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const roomy = useIsRoomy();
  const city = useOwnRider().data?.homeCity.name;
  const [open, setOpen] = useState(false);
  const close = (): void => sheet.current?.collapse();
  useBackButton(useIsOnScreen() && open, close);

  const { status, riders } = live;
  const located = live.place !== null;
  const count = riders.length;
  const alone = status === 'ready' && count === 0;
  const counted = t(located ? 'nearby.count' : 'nearby.countInCity', { count, city });
  const foot = alone ? null : (
    <View style={styles.foot}>
      <FindCompany />
    </View>
  );

  return (
    <>
      {/* The frame clips the sheet to its round foot, and would clip a shadow too. */}
      <View style={[styles.frame, styles.shadow, { bottom: lift, height: peek }]} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[peek, '78%']}
        bottomInset={lift}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        animationConfigs={SPRING.settle}
        handleComponent={null}
        backgroundComponent={null}
        containerStyle={styles.frame}
        style={styles.sheet}
        onAnimate={(_from, to) => to > 0 && setOpen(true)}
        onChange={(index) => setOpen(index > 0)}
      >
        <View
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onPeek(layout.height)}
        >
          <Grabber />
          <FittedText>
            <View style={styles.head}>
              <Pressable
                role="button"
                aria-expanded={open}
                style={styles.summary}
                onPress={open ? close : () => sheet.current?.expand()}
              >
                <Text type="heading">
                  {count > 0 && status !== 'failed' ? counted : t(`nearby.status.${status}`)}
                </Text>
              </Pressable>
              <StartRideButton />
            </View>
            {alone && <FindCompany />}
          </FittedText>
        </View>
        {open && (
          <>
            <NearbyList
              status={status}
              riders={riders}
              located={located}
              foot={roomy ? null : foot}
              onChoose={(riderId) => {
                close();
                live.focusOn({ riderId, kind: 'profile' });
              }}
            />
            {roomy && foot}
          </>
        )}
      </BottomSheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.sheet },
  shadow: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none', ...raised(colors) },
  sheet: {
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.floating,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingStart: SPACE.xl,
    paddingEnd: SPACE.md,
    paddingBottom: SPACE.md,
  },
  summary: { flex: 1, justifyContent: 'center', alignSelf: 'stretch', minHeight: SIZE.touch },
  foot: { paddingTop: SPACE.sm },
}));

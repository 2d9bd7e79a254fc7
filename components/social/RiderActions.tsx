import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { SPACE } from '@/constants/layout';
import type { Rider } from '@/domain/rider/rider';

import { FollowButton } from './FollowButton';
import { useSafetyItems } from './useSafetyItems';

interface Props {
  readonly rider: Rider;
  /** A button beside Follow. */
  readonly children?: ReactNode;
  /** Another screen is about to open. */
  onLeave?(): void;
  onBlocked(): void;
}

export function RiderActions({ rider, children, ...options }: Props): ReactElement {
  const safety = useSafetyItems(rider.id, options);
  return (
    <View style={styles.actions}>
      <Columns>
        <FollowButton rider={rider} />
        {children}
      </Columns>
      <Columns>
        {safety.map(({ label, icon, onPress }) => (
          <Button key={label} {...{ label, icon, onPress }} look="plainDanger" size="small" />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.xs, marginBottom: -SPACE.sm } });

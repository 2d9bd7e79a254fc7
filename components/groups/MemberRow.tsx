import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Byline } from '@/components/social/Byline';
import { useRiderName } from '@/components/social/useRiderName';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { SIZE, SPACE } from '@/constants/layout';
import { useIsShutOut, useRider } from '@/lib/hooks/useRiders';

interface Props {
  readonly riderId: string;
  /** In place of the handle. */
  readonly detail?: string;
  /** Controls, given the name to label them with. */
  children(name: string): ReactNode;
}

/** A rider in a meetup or a clan. One who is blocked or hidden has no name or face here. */
export function MemberRow({ riderId, detail, children }: Props): ReactElement {
  const { t } = useTranslation('meetups');
  const handle = useRider(riderId).data?.handle;
  const name = useRiderName(riderId);
  if (useIsShutOut(riderId)) {
    const nameless = t('members.unavailable');
    return (
      <Row picture={<Avatar riderId="" name="" size={SIZE.touch} />} title={nameless}>
        {children(nameless)}
      </Row>
    );
  }
  return (
    <View style={styles.row}>
      <Byline riderId={riderId} detail={detail ?? (handle ? `@${handle}` : '')} />
      {children(name)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useConfirm } from '@/components/ui/Dialog';
import { SPACE } from '@/constants/layout';
import type { Rider } from '@/domain/rider/rider';
import { useChangeTie } from '@/lib/hooks/useTies';

import { FollowButton } from './FollowButton';

interface Props {
  readonly rider: Rider;
  /** A button beside Follow. */
  readonly children?: ReactNode;
  /** Another screen is about to open. */
  onLeave?(): void;
  onBlocked(): void;
}

export function RiderActions({ rider, children, onLeave, onBlocked }: Props): ReactElement {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const change = useChangeTie(rider.id);
  const name = rider.displayName;

  async function block(): Promise<void> {
    const question = {
      title: t('block.title', { name }),
      body: t('block.body'),
      action: t('block.action'),
    };
    if (!(await confirm(question)) || !(await change('block'))) return;
    toast.success(t('block.done', { name }));
    onBlocked();
  }

  function report(): void {
    onLeave?.();
    navigation.navigate('Report', { riderId: rider.id, name });
  }

  return (
    <View style={styles.actions}>
      <Columns>
        <FollowButton rider={rider} />
        {children}
      </Columns>
      <Columns>
        <Button
          label={t('block.action')}
          icon={NoSymbolIcon}
          look="plainDanger"
          size="small"
          onPress={block}
        />
        <Button
          label={t('report.action')}
          icon={FlagIcon}
          look="plainDanger"
          size="small"
          onPress={report}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.xs, marginBottom: -SPACE.sm } });

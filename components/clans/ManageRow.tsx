import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useProposals } from '@/lib/hooks/useClans';
import { useIsRoomy } from '@/lib/hooks/useTheme';

export function ManageRow({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('clans');
  const navigation = useNavigation();
  const count = useProposals(id).data?.filter(({ status }) => status === 'requested').length ?? 0;
  const waiting = count > 0 ? t('manage.waiting', { count }) : undefined;
  const roomy = useIsRoomy();
  return (
    <Row
      icon={Cog6ToothIcon}
      title={t('manage.title')}
      detail={roomy ? undefined : waiting}
      onPress={() => navigation.navigate('ManageClan', { id })}
    >
      {roomy && waiting !== undefined && (
        <View>
          <Chip icon={UserPlusIcon} tone="warning" label={waiting} />
        </View>
      )}
    </Row>
  );
}

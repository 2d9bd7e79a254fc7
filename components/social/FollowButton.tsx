import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import type { Rider } from '@/domain/rider/rider';
import { useChangeTie, useFollowsMe, useIsFriend, useTies } from '@/lib/hooks/useTies';

export function FollowButton({ rider }: { readonly rider: Rider }): ReactElement {
  const { t } = useTranslation('social');
  const confirm = useConfirm();
  const change = useChangeTie(rider.id);
  const followsMe = useFollowsMe(rider.id);
  const friend = useIsFriend(rider.id);

  async function unfollow(): Promise<void> {
    const title = t('unfollow.title', { name: rider.displayName });
    if (await confirm({ title, body: t('unfollow.body'), action: t('unfollow.action') }))
      await change('unfollow');
  }

  if (!useTies().following.includes(rider.id)) {
    return (
      <Button label={t(followsMe ? 'followBack' : 'follow')} onPress={() => change('follow')} />
    );
  }
  return (
    <Button
      label={t(friend ? 'friends' : 'following')}
      icon={friend ? StarIcon : CheckIcon}
      look="tonal"
      onPress={unfollow}
    />
  );
}

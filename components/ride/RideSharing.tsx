import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { useKeepRoute } from '@/components/routes/useKeepRoute';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/layout';
import type { Ride } from '@/domain/ride/ride';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { routeIdFor } from '@/domain/routes/route';
import { attachmentOf, useAttach } from '@/lib/hooks/useComposer';
import { useSavedRoutes } from '@/lib/hooks/useRoutes';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly ride: Ride;
  /** Saves a ride that is not saved yet, and resolves with whether it is safe. */
  secure?(): Promise<boolean>;
  onCompose(): void;
}

export function RideSharing({ ride, secure = async () => true, onCompose }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'feed', 'routes']);
  const { riderId: authorId } = useSession();
  const attach = useAttach();
  const keep = useKeepRoute();
  const routeId = routeIdFor({ kind: 'ride', id: ride.id });
  const isSaved = useSavedRoutes().rows.some(({ id }) => id === routeId);

  const post = useMutation({
    async mutationFn() {
      if ((await attach(ride)) && (await secure())) onCompose();
    },
  });

  async function saveAsRoute(): Promise<void> {
    const { source, track } = attachmentOf(ride);
    if (await secure())
      await keep(source, { name: t(`names.${timeOfDay(ride.startedAt)}`), track, authorId });
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('feed:compose.send')}
        look="tonal"
        size="small"
        style={styles.grown}
        busy={post.isPending}
        onPress={post.mutate}
      />
      <Button
        label={t(isSaved ? 'routes:isSaved' : 'routes:saveAs')}
        icon={isSaved ? CheckIcon : undefined}
        look="tonal"
        size="small"
        style={styles.grown}
        disabled={isSaved}
        onPress={saveAsRoute}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  grown: { flexGrow: 1, flexShrink: 1 },
});

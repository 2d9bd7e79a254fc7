import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { HeldLine } from '@/components/outbox/HeldLine';
import { Refused } from '@/components/outbox/Refused';
import { useSendingStatus } from '@/components/outbox/useSendingStatus';
import { Byline } from '@/components/social/Byline';
import { RiderText } from '@/components/social/RiderText';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { useSharedTrack } from '@/lib/hooks/useSecrets';
import { useSend } from '@/lib/hooks/useUnsent';
import { isEmptyDraft } from '@/lib/services/feed/postDraft';
import type { Parcel } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { PostFrame } from './PostFrame';
import { TrackPreview } from './TrackPreview';

export function PendingPost({ parcel }: { readonly parcel: Parcel<'post'> }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const { riderId, composer, outbox } = useSession();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const send = useSend();
  const status = useSendingStatus(parcel);
  const { id, text, media, attached } = parcel.content;
  const track = useSharedTrack(attached?.track);

  async function cancel(): Promise<void> {
    // The server is told too, since it may have the post and only its reply be missing.
    if (await confirm(t('deletePost', { returnObjects: true })))
      await send(parcel.subject, 'postRemoval', { id });
  }

  async function edit(): Promise<void> {
    const isFree = isEmptyDraft(composer.draft.getState());
    if (!isFree && !(await confirm(t('replaceDraft', { returnObjects: true })))) return;
    composer.draft.setState(parcel.content);
    if (await attempt(outbox.discard(parcel))) navigation.navigate('Compose');
  }

  return (
    <PostFrame
      head={
        <>
          <Byline riderId={riderId} detail={status?.text ?? ''} />
          <IconButton label={t('cancelPost')} icon={XMarkIcon} look="bare" onPress={cancel} />
        </>
      }
      words={
        <>
          <Refused parcel={parcel}>
            <Button label={t('common:edit')} look="plain" size="small" onPress={edit} />
          </Refused>
          {attached && <HeldLine />}
          {media.length > 0 && !parcel.failure && (
            <ProgressBar share={status?.share ?? 0} color="tint" />
          )}
          {text !== '' && <RiderText text={text} />}
        </>
      }
      media={media}
    >
      {track && <TrackPreview track={track} routeName={attached?.routeName ?? null} />}
    </PostFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { ListingLink } from '@/components/market/ListingLink';
import { Picture } from '@/components/media/Picture';
import { IconButton } from '@/components/ui/IconButton';
import { SendBar } from '@/components/ui/SendBar';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { CHAT_LIMITS } from '@/domain/chat/conversation';
import { pathTo } from '@/domain/links';
import type { Media } from '@/domain/media/media';
import { useHeldMedia } from '@/lib/hooks/useMedia';
import { usePhotoButton } from '@/lib/hooks/useMediaPicker';
import { useColors } from '@/lib/hooks/useTheme';
import { useSendMessage } from '@/lib/hooks/useThread';

import { AttachSheet } from './AttachSheet';

interface Props {
  readonly conversationId: string;
  /** Goes with the next message, unless the rider takes it off. */
  readonly listingId?: string;
}

function Staged(props: { removal: string; children: ReactNode; onRemove(): void }): ReactElement {
  return (
    <View style={styles.staged}>
      {props.children}
      <IconButton label={props.removal} icon={XMarkIcon} onPress={props.onRemove} />
    </View>
  );
}

export function MessageBar({ conversationId, listingId: offered }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'media']);
  const colors = useColors();
  const navigation = useNavigation();
  const sendMessage = useSendMessage(conversationId);
  const [listingId, setListingId] = useState(offered ?? null);
  const [photo, setPhoto] = useState<Media | null>(null);
  const [attaching, setAttaching] = useState(false);
  const picker = usePhotoButton(setPhoto);
  const preparing = picker.awaited > 0;
  useHeldMedia(photo);
  useLeaveGuard(photo !== null);

  function attach(): void {
    Keyboard.dismiss();
    setAttaching(true);
  }

  async function send(text: string): Promise<boolean> {
    // Taken off at once, so that a second tap has nothing to send again.
    setPhoto(null);
    setListingId(null);
    if (await sendMessage({ text, photo, listingId })) return true;
    setPhoto(photo);
    setListingId(listingId);
    return false;
  }

  return (
    <>
      {listingId && (
        <Staged removal={t('attach.removeListing')} onRemove={() => setListingId(null)}>
          <View style={styles.listing}>
            <ListingLink id={listingId} />
          </View>
        </Staged>
      )}
      {preparing && (
        <ActivityIndicator
          aria-label={t('media:preparing')}
          color={colors.tint}
          style={styles.photo}
        />
      )}
      {photo && !preparing && (
        <Staged removal={t('attach.removePhoto')} onRemove={() => setPhoto(null)}>
          <Picture media={photo} style={styles.photo} />
        </Staged>
      )}
      <SendBar
        label={t('write')}
        where={pathTo('chats', conversationId)}
        longest={CHAT_LIMITS.longestMessage}
        leading={<IconButton label={t('attach.title')} icon={PlusIcon} onPress={attach} />}
        mayBeBlank={photo !== null || listingId !== null}
        waiting={preparing}
        onSend={send}
      />
      {attaching && (
        <AttachSheet
          picker={picker}
          onRoute={() => navigation.navigate('SendRoute', { conversationId })}
          onClose={() => setAttaching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  staged: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  listing: { flex: 1 },
  photo: { width: SIZE.thumbnail, height: SIZE.thumbnail, borderRadius: RADIUS.field },
});

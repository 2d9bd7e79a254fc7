import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { AttachedTrack } from '@/components/feed/AttachedTrack';
import { PostTextField } from '@/components/feed/PostTextField';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { MediaTray } from '@/components/media/MediaTray';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { FEED_LIMITS } from '@/domain/feed/limits';
import { POST_AUDIENCES, postTextSchema } from '@/domain/feed/post';
import { useAttempt } from '@/lib/hooks/useAttempt';
import { usePostDraft } from '@/lib/hooks/useComposer';
import { useIsPreparingMedia } from '@/lib/hooks/useMedia';
import { useSharedTrack } from '@/lib/hooks/useSecrets';
import { useTies } from '@/lib/hooks/useTies';
import { EMPTY_DRAFT, isEmptyDraft } from '@/lib/services/feed/postDraft';
import { useSession } from '@/providers/contexts';

import type { ScreenProps } from '../navigation/Stack';

/** The draft is kept as it is typed, so leaving this screen loses nothing. */
export function ComposeScreen({ navigation }: ScreenProps<'Compose'>): ReactElement {
  const { t } = useTranslation('feed');
  const { composer } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [draft, change] = usePostDraft();
  const { text, media, attached, audience } = draft;
  const shared = useSharedTrack(attached?.track);
  const lacksClan = useTies().clanmates.length === 0 && audience === 'clan';
  const isEmpty = isEmptyDraft(draft);
  const isPreparing = useIsPreparingMedia();
  const isReady =
    !isEmpty &&
    !isPreparing &&
    !lacksClan &&
    postTextSchema.safeParse(text).success &&
    shared?.line.length !== 0;

  async function post(): Promise<void> {
    if (await attempt(composer.send())) navigation.popTo('Tabs', { screen: 'Feed' });
  }

  async function discard(): Promise<void> {
    if (await confirm(t('discardDraft', { returnObjects: true }))) change(EMPTY_DRAFT);
  }

  return (
    <Page
      grouped
      top={
        <TopBar
          title={t('compose.title')}
          trailing={
            !isEmpty && (
              <IconButton label={t('discardDraft.action')} icon={TrashIcon} onPress={discard} />
            )
          }
        />
      }
      footer={<Button label={t('compose.send')} disabled={!isReady} onPress={post} />}
    >
      {/* First, so that nothing attached can push it out of sight. */}
      <View style={styles.audience}>
        <Segmented
          label={t('compose.audience')}
          options={POST_AUDIENCES.map((value) => ({ value, label: t(`audiences.${value}`) }))}
          value={audience}
          onChange={(chosen) => change({ audience: chosen })}
        />
        <Text type="small" color={lacksClan ? 'danger' : 'secondText'} centred>
          {t(lacksClan ? 'compose.noClan' : `compose.seenBy.${audience}`)}
        </Text>
      </View>
      <Card>
        <PostTextField value={text} onChangeText={(typed) => change({ text: typed })} />
        <MediaTray
          media={media}
          most={FEED_LIMITS.mostPhotos}
          allowVideo
          onChange={(picked) => change({ media: picked })}
        />
      </Card>
      <AttachedTrack
        shared={shared}
        routeName={attached?.routeName ?? null}
        onRemove={() => change({ attached: null })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ audience: { gap: SPACE.sm } });

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PostTextField } from '@/components/feed/PostTextField';
import { Absent } from '@/components/layout/Absent';
import { Page } from '@/components/layout/Page';
import { TopBar } from '@/components/layout/TopBar';
import { useLeaveGuard } from '@/components/layout/useLeaveGuard';
import { Picture } from '@/components/media/Picture';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { FEED_INPUTS } from '@/domain/feed/callables';
import { saysNothing, type SeenPost } from '@/domain/feed/post';
import { MEDIA_LIMITS } from '@/domain/media/limits';
import { usePost, useWithUnsent } from '@/lib/hooks/usePosts';
import { useSend } from '@/lib/hooks/useUnsent';
import { SUBJECT } from '@/lib/services/outbox/parcel';

import type { ScreenProps } from '../navigation/Stack';

function Editor({ stored }: { readonly stored: SeenPost }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const send = useSend();
  const post = useWithUnsent(stored);
  const [before] = useState({
    id: post.id,
    text: post.text,
    alts: post.media.map(({ alt }) => alt),
  });
  const [edit, setEdit] = useState(before);
  const leave = useLeaveGuard(edit !== before);
  const isValid =
    FEED_INPUTS.editPost.safeParse(edit).success && !saysNothing({ ...post, ...edit });

  async function save(): Promise<void> {
    if (await send(SUBJECT.post(post.id), 'postEdit', edit)) leave();
  }
  const describe = (index: number, typed: string): void =>
    setEdit({ ...edit, alts: edit.alts.map((alt, at) => (at === index ? typed : alt)) });

  return (
    <Page
      grouped
      top={<TopBar title={t('editPost')} />}
      footer={<Button label={t('common:save')} disabled={!isValid} onPress={save} />}
    >
      <Card>
        <PostTextField value={edit.text} onChangeText={(text) => setEdit({ ...edit, text })} />
        {post.media.map((media, index) => (
          <View key={media.url} style={styles.described}>
            <Picture media={media} style={styles.picture} />
            <View style={styles.description}>
              <Field
                label={t('description', { number: index + 1 })}
                value={edit.alts[index]}
                maxLength={MEDIA_LIMITS.longestAlt}
                onChangeText={(typed) => describe(index, typed)}
              />
            </View>
          </View>
        ))}
      </Card>
    </Page>
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.id);
  return query.data ? (
    <Editor stored={query.data} />
  ) : (
    <Absent title={t('editPost')} query={query} />
  );
}

const styles = StyleSheet.create({
  described: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md },
  picture: { width: SIZE.field, height: SIZE.field, borderRadius: RADIUS.field },
  description: { flex: 1 },
});

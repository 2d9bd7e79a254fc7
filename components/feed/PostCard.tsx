import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Byline } from '@/components/social/Byline';
import { RiderText } from '@/components/social/RiderText';
import { Press } from '@/components/ui/Press';
import type { SeenPost } from '@/domain/feed/post';
import { useAgo, useFormat } from '@/lib/hooks/useFormat';
import { useWithUnsent } from '@/lib/hooks/usePosts';

import { PostFrame } from './PostFrame';
import { PostMenu } from './PostMenu';
import { QuickFollow } from './QuickFollow';
import { Reactions } from './Reactions';
import { TrackPreview } from './TrackPreview';

interface Props {
  readonly post: SeenPost;
  /** Its video may play. */
  readonly inView: boolean;
  readonly offersFollow?: boolean;
  /** Given on the post's own screen, where its text is whole. */
  onComment?(): void;
}

const LINES_IN_LIST = 6;

export function PostCard({ post: stored, inView, offersFollow, onComment }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const format = useFormat();
  const post = useWithUnsent(stored);
  const { id, authorId, track, audience } = post;
  const open = (): void => navigation.navigate('Post', { id });
  const detail = [
    useAgo(post.createdAt),
    audience !== 'everyone' && t(`audiences.${audience}`),
    post.editedAt !== null && t('edited'),
  ];
  const clipped = onComment ? {} : { numberOfLines: LINES_IN_LIST, onPress: open };

  return (
    <PostFrame
      head={
        <>
          <Byline riderId={authorId} detail={detail.filter(Boolean).join(' · ')} />
          {offersFollow && authorId !== null && <QuickFollow key={id} riderId={authorId} />}
          <PostMenu post={post} onGone={onComment && navigation.goBack} />
        </>
      }
      words={
        post.text !== '' && <RiderText text={post.text} mentions={post.mentions} {...clipped} />
      }
      media={post.media}
      inView={inView}
    >
      {track && track.line.length > 0 && (
        <Press
          label={t('openTrack', { distance: format.distance(track.distanceKm).text })}
          onPress={() => navigation.navigate('Route', { kind: 'post', id })}
        >
          <TrackPreview track={track} routeName={post.routeName} />
        </Press>
      )}
      <Reactions post={post} onComment={onComment ?? open} />
    </PostFrame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeldLine } from '@/components/outbox/HeldLine';
import { Refused } from '@/components/outbox/Refused';
import { useSendingStatus } from '@/components/outbox/useSendingStatus';
import { Byline } from '@/components/social/Byline';
import { RiderText } from '@/components/social/RiderText';
import { useRiderName } from '@/components/social/useRiderName';
import { useSafetyItems } from '@/components/social/useSafetyItems';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { OPACITY, RADIUS, SPACE } from '@/constants/layout';
import { groupOf, sortOf } from '@/domain/chat/conversation';
import { MINUTE_MS } from '@/domain/time';
import { useFormat } from '@/lib/hooks/useFormat';
import { themedStyles } from '@/lib/hooks/useTheme';
import type { ShownMessage } from '@/lib/hooks/useThread';
import { useSession } from '@/providers/contexts';

import { Attachments } from './Attachments';

interface Props {
  readonly message: ShownMessage;
  readonly previous: ShownMessage | undefined;
}

/** The time is shown again after a silence this long. */
const PAUSE_MS = 15 * MINUTE_MS;

export function MessageRow({ message, previous }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const format = useFormat();
  const { id, conversationId, senderId, text, createdAt, unsent } = message;
  const isOwn = senderId === useSession().riderId;
  const name = useRiderName(senderId);
  const status = useSendingStatus(unsent);
  const safety = useSafetyItems(senderId, {
    target: { targetType: 'message', targetId: `${conversationId}.${id}` },
  });

  const followsPause = !unsent && createdAt - (previous?.createdAt ?? 0) > PAUSE_MS;
  const beginsTurn = followsPause || previous?.senderId !== senderId;
  const isSigned = beginsTurn && !isOwn && groupOf(conversationId) !== null;

  return (
    <View role="article" aria-label={name} style={[styles.message, beginsTurn && styles.turn]}>
      {isSigned && (
        <View style={styles.sender}>
          <Byline small riderId={senderId} detail={format.moment(createdAt)} />
        </View>
      )}
      {followsPause && !isSigned && (
        <Text type="note" color="secondText" centred style={styles.time}>
          {format.moment(createdAt)}
        </Text>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        <View style={[styles.parts, sortOf(message) !== 'text' && styles.wide]}>
          <Attachments message={message} />
          {text !== '' && (
            <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
              <RiderText text={text} color={isOwn ? 'onFill' : undefined} selectable />
            </View>
          )}
        </View>
        {!isOwn && (
          <View style={styles.menu}>
            <Menu label={t('messageMenu')} items={safety} />
          </View>
        )}
      </View>
      {status && !unsent?.failure && (
        <Text type="note" color="secondText" style={styles.status}>
          {status.text}
        </Text>
      )}
      {unsent && <Refused parcel={unsent} />}
      {unsent && message.routeId !== null && <HeldLine />}
    </View>
  );
}

const WIDEST = '80%';

const useStyles = themedStyles((colors) => ({
  message: { gap: SPACE.hair, paddingTop: SPACE.xs },
  turn: { paddingTop: SPACE.md },
  sender: { width: WIDEST },
  time: { paddingBottom: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  ownLine: { justifyContent: 'flex-end' },
  parts: { maxWidth: WIDEST, gap: SPACE.xs },
  wide: { width: WIDEST },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + SPACE.hair,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: RADIUS.small, backgroundColor: colors.fill },
  theirs: {
    alignSelf: 'flex-start',
    borderTopStartRadius: RADIUS.small,
    backgroundColor: colors.card,
  },
  menu: { marginVertical: -SPACE.hair, opacity: OPACITY.faded },
  status: { alignSelf: 'flex-end' },
}));

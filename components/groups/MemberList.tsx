import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSafetyItems } from '@/components/social/useSafetyItems';
import { Button } from '@/components/ui/Button';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/layout';
import { PAGE_SIZE } from '@/domain/page';
import { useShutOutAmong } from '@/lib/hooks/useShutOutAmong';
import { useSession } from '@/providers/contexts';

import { MemberRow } from './MemberRow';

interface Props {
  readonly caption: string;
  readonly riderIds: readonly string[];
  /** The organiser or the leader, who comes first. */
  readonly head: { readonly id: string; readonly role: string };
  /** What the head can do to each of the others, when it is the head who looks. */
  powersOver?(riderId: string, name: string): MenuItem[];
}

type MemberProps = Pick<Props, 'head' | 'powersOver'> & { readonly id: string };

function Member({ id, head, powersOver }: MemberProps): ReactElement {
  const { t } = useTranslation('meetups');
  const isOwn = id === useSession().riderId;
  const safety = useSafetyItems(id);
  return (
    <MemberRow riderId={id} detail={id === head.id ? head.role : undefined}>
      {(name) =>
        !isOwn && (
          <Menu
            label={t('members.menu', { name })}
            items={[...(powersOver?.(id, name) ?? []), ...safety]}
          />
        )
      }
    </MemberRow>
  );
}

/** Each row reads a profile, so they come a page at a time. */
export function MemberList({ caption, riderIds, head, powersOver }: Props): ReactElement {
  const { t } = useTranslation('meetups');
  const [shown, setShown] = useState(PAGE_SIZE);
  const ordered = [...riderIds].sort((a, b) => Number(b === head.id) - Number(a === head.id));
  const page = ordered.slice(0, shown);
  // Blocking the head must not be a way to escape removal.
  const isShutOut = useShutOutAmong(powersOver ? [] : page, { patient: true });
  return (
    <Section caption={caption} style={styles.rows}>
      {page
        .filter((id) => !isShutOut(id))
        .map((id) => (
          <Member key={id} {...{ id, head, powersOver }} />
        ))}
      {ordered.length > shown && (
        <Button
          label={t('members.more')}
          look="plain"
          size="small"
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0, padding: 0, paddingVertical: SPACE.sm } });

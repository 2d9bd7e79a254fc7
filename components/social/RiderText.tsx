import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Text } from '@/components/ui/Text';
import { ALIGN, TYPE } from '@/constants/typography';
import type { Mention } from '@/domain/feed/mentions';
import { pathTo } from '@/domain/links';
import { directionOf } from '@/domain/text';
import { useDirection } from '@/lib/hooks/useLanguage';
import { useOpenLink } from '@/lib/hooks/useLinks';
import { type Span, spansOf } from '@/lib/utils/richText';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  readonly text: string;
  readonly mentions?: readonly Mention[];
}

/** What a rider wrote, set in its own direction, with handles and web links that can be tapped. */
export function RiderText({ text, mentions = [], style, ...look }: Props): ReactElement {
  const { t } = useTranslation('social');
  const openLink = useOpenLink();
  const writingDirection = directionOf(text);
  const textAlign = writingDirection === useDirection() ? ALIGN.start : ALIGN.end;

  function open({ url, riderId }: Span): void {
    if (riderId) openLink(pathTo('riders', riderId));
    if (url) Linking.openURL(url).catch(() => toast.error(t('linkFailed')));
  }

  return (
    <Text {...look} style={[writingDirection && { writingDirection, textAlign }, style]}>
      {spansOf(text, mentions).map((span, index) =>
        span.url || span.riderId ? (
          <Text
            key={index}
            role="link"
            type={look.type}
            color={look.color ?? 'tint'}
            style={span.url ? styles.link : styles.handle}
            onPress={() => open(span)}
          >
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  // A line under a handle would hide its underscores.
  handle: { fontFamily: TYPE.label.fontFamily },
});

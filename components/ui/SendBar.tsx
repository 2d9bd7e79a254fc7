import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';

import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { MOST_FONT_SCALE } from '@/constants/typography';
import { isBlank, tidyProse } from '@/domain/text';
import { themedStyles, useColors, useFittingScale } from '@/lib/hooks/useTheme';
import { useTyped } from '@/lib/hooks/useTyped';

import { inputLook, useInputAlignment } from './Field';
import { Floating } from './Floating';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  readonly label: string;
  /** Names the place, so that unsent text is found there again. */
  readonly where: string;
  readonly longest: number;
  /** Icon buttons. */
  readonly leading?: ReactNode;
  /** Something is attached, which can go without words. */
  readonly mayBeBlank?: boolean;
  /** Holds sending back, as while an attachment is being prepared. */
  readonly waiting?: boolean;
  readonly ref?: Ref<TextInput>;
  /** Resolves with whether the text is safe. If it is not, it comes back. */
  onSend(text: string): Promise<boolean>;
}

const COUNTED_FROM = 0.9;
const INSET = SPACE.sm + SPACE.hair;
const LINE = SIZE.touch - 2 * INSET;

/** The field for a comment or a message. */
export function SendBar(props: Props): ReactElement {
  const { label, where, longest, leading, mayBeBlank, waiting, ref, onSend } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const fittingScale = useFittingScale();
  const oneLine = LINE * Math.max(1, Math.min(fontScale, fittingScale)) + 2 * INSET;
  const alignment = useInputAlignment();
  const [typed, setTyped] = useTyped(where);
  const text = tidyProse(typed);
  const isOver = text.length > longest;
  const disabled = waiting || isOver || (isBlank(text) && !mayBeBlank);

  async function send(): Promise<void> {
    const sending = onSend(text);
    setTyped('');
    if (!(await sending)) setTyped(typed);
  }

  return (
    <>
      {text.length > longest * COUNTED_FROM && (
        <Text type="small" color={isOver ? 'danger' : 'secondText'} aria-live="polite" centred>
          {t(isOver ? 'counterOver' : 'counter', { length: text.length, longest })}
        </Text>
      )}
      <Floating radius={SIZE.field / 2} style={styles.bar}>
        {leading}
        <TextInput
          ref={ref}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondText}
          cursorColor={colors.tint}
          multiline
          // The placeholder must stay on one line.
          maxFontSizeMultiplier={typed ? MOST_FONT_SCALE : fittingScale}
          value={typed}
          style={[styles.input, alignment, !typed && { height: oneLine }]}
          onChangeText={setTyped}
        />
        <Press
          label={t('send')}
          disabled={disabled}
          style={[styles.send, disabled && styles.idle]}
          onPress={send}
        >
          <ArrowUpIcon size={SIZE.icon} color={colors.onFill} strokeWidth={2.5} />
        </Press>
      </Floating>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', padding: (SIZE.field - SIZE.touch) / 2 },
  input: {
    ...inputLook(colors),
    maxHeight: 3 * SIZE.touch,
    paddingVertical: INSET,
    paddingHorizontal: SPACE.md,
  },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  idle: { opacity: OPACITY.disabled },
}));

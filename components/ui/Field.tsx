import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import type { Palette } from '@/constants/colors';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { MOST_FONT_SCALE, TYPE } from '@/constants/typography';
import { useDirection } from '@/lib/hooks/useLanguage';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  readonly label: string;
  readonly icon?: Icon;
  readonly hint?: string;
  readonly error?: string;
  readonly ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, icon: Glyph, hint, error, style, onBlur, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const alignment = useInputAlignment();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text type="smallLabel" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
        {Glyph && <Glyph size={SIZE.icon} color={colors.secondText} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.secondText}
          cursorColor={colors.tint}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          style={[styles.input, alignment, style]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
      </View>
      {note !== undefined && (
        <Text
          type="small"
          color={error ? 'danger' : 'secondText'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      )}
    </View>
  );
}

/** Unlike a text, an input is not mirrored with the layout. */
export function useInputAlignment(): TextStyle | undefined {
  return useDirection() === 'rtl' ? { textAlign: 'right' } : undefined;
}

export function inputLook(colors: Palette): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    // No line height: with one, iOS pushes the text of an input off centre.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
}

const useStyles = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.field,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.tint, backgroundColor: colors.card },
  wrong: { borderColor: colors.danger },
  input: inputLook(colors),
}));

import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/typography';
import { useColors, useScheme } from '@/lib/hooks/useTheme';
import type { DateFieldProps } from '@/lib/ports/DateField';

const written = (at: number): string => dayjs(at).format('YYYY-MM-DDTHH:mm');

export function BrowserDateField(props: DateFieldProps): ReactElement {
  const colors = useColors();
  // A half-typed date reads as empty, and must not be typed over until the field is left.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="datetime-local"
      aria-label={props.label}
      value={typed ?? written(props.value)}
      min={written(props.earliest)}
      max={written(props.latest)}
      style={{
        boxSizing: 'border-box',
        height: SIZE.field,
        paddingInline: SPACE.md,
        border: `1.5px solid ${colors.outline}`,
        borderRadius: RADIUS.field,
        background: colors.field,
        color: colors.text,
        colorScheme: useScheme(),
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
      }}
      onChange={({ target: { value } }) => {
        setTyped(value);
        if (value) props.onChange(new Date(value).getTime());
      }}
      onBlur={() => setTyped(null)}
    />
  );
}

import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AREA_LIMITS } from '@/domain/privacy/limits';
import { NAME_LIMITS } from '@/domain/rider/names';
import { SIGN_IN_LIMITS } from '@/domain/signIn/signIn';
import { SOCIAL_LIMITS } from '@/domain/social/limits';
import type { english } from '@/locales/en';

import { Field, type FieldProps } from './Field';

const LIMITS = { ...AREA_LIMITS, ...NAME_LIMITS, ...SIGN_IN_LIMITS, ...SOCIAL_LIMITS };

type Problem = keyof typeof english.common.problems;

interface Props<Values extends FieldValues> extends FieldProps {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
  /** Numbers that its problems mention, besides the usual ones. */
  readonly limits?: Readonly<Record<string, unknown>>;
}

/** A field of a form, showing what its schema in domain/ objects to, or else `error`. */
export function FormField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, limits, error, onChangeText, ...rest } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error?.message;
  // A feature's own problem names its namespace.
  const key = (problem?.includes(':') ? problem : `problems.${problem}`) as `problems.${Problem}`;
  return (
    <Field
      ref={ref}
      value={value}
      onBlur={onBlur}
      onChangeText={(typed) => {
        onChange(typed);
        onChangeText?.(typed);
      }}
      error={problem ? t(key, { ...LIMITS, ...limits }) : error}
      {...rest}
    />
  );
}

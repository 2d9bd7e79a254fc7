import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/layout';

interface Props<Value extends string> {
  readonly icon: Icon;
  readonly title: string;
  readonly choices: readonly Value[];
  readonly value: Value;
  word(choice: Value): { readonly title: string; readonly detail?: string };
  onChange(choice: Value): void;
}

/** A setting whose choices open in a sheet. */
export function ChoiceRow<Value extends string>(props: Props<Value>): ReactElement {
  const { icon, title, choices, value, word, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={word(value).title}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={title} style={styles.rows}>
            {choices.map((choice) => (
              <Row
                key={choice}
                {...word(choice)}
                chosen={choice === value}
                onPress={() => {
                  setChoosing(false);
                  onChange(choice);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });

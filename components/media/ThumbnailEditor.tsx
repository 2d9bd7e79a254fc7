import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EarlierIcon, LaterIcon } from '@/components/ui/arrows';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE, SPACE } from '@/constants/layout';
import { MEDIA_LIMITS } from '@/domain/media/limits';

interface Props {
  readonly alt: string;
  readonly index: number;
  readonly count: number;
  onDescribe(alt: string): void;
  onMove(to: number): void;
  onDone(): void;
}

export function ThumbnailEditor(props: Props): ReactElement {
  const { alt, index, count, onDescribe, onMove, onDone } = props;
  const { t } = useTranslation('media');
  return (
    <>
      <Field
        label={t('tray.alt')}
        hint={t('tray.altHint')}
        value={alt}
        maxLength={MEDIA_LIMITS.longestAlt}
        enterKeyHint="done"
        onChangeText={onDescribe}
        onSubmitEditing={onDone}
      />
      <View style={styles.actions}>
        {/* Each arrow keeps its place, so that repeated taps never land on the other. */}
        <View style={styles.place}>
          {index > 0 && (
            <IconButton
              label={t('tray.earlier')}
              icon={EarlierIcon}
              onPress={() => onMove(index - 1)}
            />
          )}
        </View>
        {index < count - 1 && (
          <IconButton label={t('tray.later')} icon={LaterIcon} onPress={() => onMove(index + 1)} />
        )}
        <Button
          label={t('tray.done')}
          look="plain"
          size="small"
          style={styles.done}
          onPress={onDone}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  place: { width: SIZE.touch },
  done: { marginStart: 'auto' },
});

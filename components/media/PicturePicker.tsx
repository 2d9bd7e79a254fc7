import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Button } from '@/components/ui/Button';
import { Press } from '@/components/ui/Press';
import { Sheet } from '@/components/ui/Sheet';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { useHeldMedia } from '@/lib/hooks/useMedia';
import { usePhotoButton } from '@/lib/hooks/useMediaPicker';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { CameraDenied } from './CameraDenied';

interface Props {
  readonly label: string;
  readonly value: Media | null;
  /** The camera opens facing the rider. */
  readonly selfie?: boolean;
  /** The avatar or emblem, showing `value`. */
  readonly children: ReactNode;
  onChange(picture: Media | null): void;
}

/** Lets a rider choose, take or remove a square picture. */
export function PicturePicker({ label, value, selfie, children, onChange }: Props): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const colors = useColors();
  const [asking, setAsking] = useState(false);
  const picker = usePhotoButton(onChange, { name: label, shape: 'square' });
  useHeldMedia(value);
  const busy = picker.awaited > 0;

  function ask(): void {
    Keyboard.dismiss();
    setAsking(true);
  }

  const answer = (step: () => void) => (): void => {
    setAsking(false);
    step();
  };

  return (
    <>
      <Press label={label} aria-busy={busy} disabled={busy} style={styles.target} onPress={ask}>
        {children}
        <View style={styles.badge}>
          {busy ? (
            <ActivityIndicator aria-label={t('preparing')} color={colors.onFill} />
          ) : (
            <CameraIcon size={SIZE.smallIcon} color={colors.onFill} />
          )}
        </View>
      </Press>
      {asking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <View style={styles.choices}>
            <Button
              label={t('picker.library')}
              icon={PhotoIcon}
              onPress={answer(() => picker.choose())}
            />
            <Button
              label={t('picker.camera')}
              icon={CameraIcon}
              look="tonal"
              disabled={picker.cameraDenied}
              onPress={answer(() => picker.capture({ selfie }))}
            />
            {picker.cameraDenied && <CameraDenied />}
            {value && (
              <Button
                label={t('picker.remove')}
                look="plainDanger"
                onPress={answer(() => onChange(null))}
              />
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    bottom: -SPACE.sm,
    end: -SPACE.xs,
    width: SIZE.largeIcon,
    height: SIZE.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.fill,
  },
  choices: { gap: SPACE.sm },
}));

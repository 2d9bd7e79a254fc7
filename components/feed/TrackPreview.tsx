import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LineSketch } from '@/components/ride/LineSketch';
import { TrackFigures } from '@/components/routes/TrackFigures';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import type { Track } from '@/domain/routes/track';
import { themedStyles } from '@/lib/hooks/useTheme';

interface Props {
  readonly track: Track;
  readonly routeName: string | null;
}

/** A shared line and its figures, drawn without a map. */
export function TrackPreview({ track, routeName }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <LineSketch line={track.line} wide />
      <View style={styles.words}>
        {routeName !== null && <Text type="label">{routeName}</Text>}
        <TrackFigures track={track} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: RADIUS.field, backgroundColor: colors.field },
  words: { gap: SPACE.sm, padding: SPACE.md },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { raised, themedStyles } from '@/lib/hooks/useTheme';

/** How much of the map above it the panel covers. */
export const PANEL_OVERLAP = RADIUS.sheet;

/** A rounded panel at the foot of a map. */
export function MapPanel({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, { paddingBottom: useEdges().bottom }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  panel: {
    maxHeight: '75%',
    gap: SPACE.lg,
    marginTop: -PANEL_OVERLAP,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...raised(colors),
  },
}));

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackButton } from '@/components/layout/BackButton';
import { MapPanel, PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { MapTop } from '@/components/layout/MapTop';
import { MapCanvas } from '@/components/map/MapCanvas';
import { useMapScheme } from '@/components/map/useMapScheme';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { CELL_COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { type Cell, cornersOfCell } from '@/domain/world/cells';
import { colorsOf } from '@/lib/hooks/useTheme';
import type { WorldView } from '@/lib/hooks/useWorldView';

interface Props extends Pick<
  ComponentProps<typeof MapCanvas>,
  'outlines' | 'onPress' | 'onLongPress'
> {
  readonly view: WorldView;
  readonly chosen?: Cell | null;
  /** What the panel under the map holds. */
  readonly children: ReactNode;
}

/** On a small phone the panel scrolls, and leaves the map its half. */
const MOST_PANEL_SHARE = 0.46;

export function WorldMap({ view, chosen, children, ...map }: Props): ReactElement {
  const { t } = useTranslation(['world', 'common']);
  const scheme = useMapScheme();
  const maxHeight = useWindowDimensions().height * MOST_PANEL_SHARE;
  const { camera, layers, inView } = view;
  const fills = layers.map(({ shade, outlines }) => ({
    id: `cells-${shade}`,
    outlines,
    color: CELL_COLORS[scheme][shade],
  }));
  const corners = chosen && cornersOfCell(chosen);
  const ring = {
    id: 'chosen',
    paths: corners ? [[...corners, ...corners.slice(0, 1)]] : [],
    color: colorsOf(scheme).text,
    width: SPACE.xs,
  };

  return (
    <View style={styles.filling}>
      <View style={styles.filling} onLayout={camera.onLayout}>
        <MapCanvas
          label={t('map')}
          {...camera.mapProps}
          {...map}
          fills={fills}
          lines={[ring]}
          creditInset={PANEL_OVERLAP}
        />
        <MapTop
          leading={<BackButton floating />}
          trailing={<ZoomButtons onZoom={camera.zoomBy} />}
        />
      </View>
      <MapPanel>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.panel}
        >
          {inView.isStuck && (
            <Callout body={t('partMissing')}>
              <Button label={t('common:retry')} look="plain" size="small" onPress={inView.retry} />
            </Callout>
          )}
          {children}
        </ScrollView>
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, panel: { gap: SPACE.md } });

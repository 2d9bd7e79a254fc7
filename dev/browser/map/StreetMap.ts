import { type CameraOptions, MapLibreMap } from 'maplibre-gl';

import type { ColorScheme } from '@/constants/colors';
import type { MapCamera, MapSurfaceProps } from '@/lib/ports/MapSurface';

import { MAP_COLORS } from './mapColors';
import { MapShapes, repaint } from './MapShapes';
import { GRID_IMAGE, mapStyle } from './mapStyle';
import { listenForPresses } from './presses';
import { gridSquare } from './surroundings';

const EASE_MS = 500;
const GESTURES = [
  'dragPan',
  'dragRotate',
  'scrollZoom',
  'doubleClickZoom',
  'touchZoomRotate',
] as const;

const toOptions = ({ centre, zoom, bearing }: MapCamera): CameraOptions => ({
  center: [centre.lng, centre.lat],
  zoom,
  bearing,
});

/** A MapLibre map that follows the props of a MapSurface, markers apart. */
export class StreetMap {
  readonly map: MapLibreMap;
  private readonly shapes: MapShapes;
  private readonly sizeWatcher = new ResizeObserver(() => this.fit());
  private shown: { camera: MapCamera; scheme: ColorScheme };
  private hasStyle = false;

  constructor(
    private readonly container: HTMLElement,
    private props: MapSurfaceProps,
  ) {
    this.shown = props;
    this.map = new MapLibreMap({
      container,
      style: mapStyle(MAP_COLORS[props.scheme]),
      ...toOptions(props.camera),
      maxZoom: 19,
      maxPitch: 0,
      boxZoom: false,
      keyboard: false,
      attributionControl: false,
      trackResize: false,
      // Fading labels would repaint for a third of a second after every change.
      fadeDuration: 0,
    });
    this.shapes = new MapShapes(this.map);
    this.sizeWatcher.observe(container);
    this.listen();

    // The labelled region is the parent; MapLibre would make the canvas a second one.
    const canvas = this.map.getCanvas();
    for (const name of ['role', 'aria-label', 'tabindex']) canvas.removeAttribute(name);
  }

  update(props: MapSurfaceProps): void {
    this.props = props;
    this.draw(EASE_MS);
  }

  remove(): void {
    this.hasStyle = false;
    this.sizeWatcher.disconnect();
    this.map.remove();
  }

  private get isHidden(): boolean {
    return this.container.clientWidth === 0 || this.container.clientHeight === 0;
  }

  private listen(): void {
    const { map } = this;
    map.once('style.load', () => {
      map.addImage(GRID_IMAGE, gridSquare(MAP_COLORS[this.shown.scheme]));
      this.hasStyle = true;
      this.draw(0);
      this.reportRest();
    });
    map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) this.props.onGesture?.();
    });
    // A single notch of the wheel starts a move that names no event.
    map.on('wheel', () => {
      if (this.props.interactive) this.props.onGesture?.();
    });
    // A move also ends when another one interrupts it, which shows only afterwards.
    map.on('moveend', () => queueMicrotask(() => this.reportRest()));
    listenForPresses(map, () => this.props);
  }

  private reportRest(): void {
    const { map } = this;
    if (!this.hasStyle || map.isMoving()) return;
    const { lat, lng } = map.getCenter().wrap();
    const bearing = (map.getBearing() + 360) % 360;
    this.props.onSettle?.({ centre: { lat, lng }, zoom: map.getZoom(), bearing });
  }

  private fit(): void {
    if (this.isHidden) return;
    this.map.resize();
    this.draw(0);
  }

  /** A hidden map draws nothing, and catches up when it is shown again. */
  private draw(easeMs: number): void {
    if (!this.hasStyle || this.isHidden) return;
    const { map, shown } = this;
    const { camera, scheme, interactive, fills, lines } = this.props;
    this.shown = { camera, scheme };

    for (const gesture of GESTURES) {
      if (map[gesture].isEnabled() !== interactive)
        map[gesture][interactive ? 'enable' : 'disable']();
    }
    if (scheme !== shown.scheme) {
      map.updateImage(GRID_IMAGE, gridSquare(MAP_COLORS[scheme]));
      repaint(map, mapStyle(MAP_COLORS[scheme]).layers);
    }
    this.shapes.show(fills, lines);
    // Where reduced motion is asked for, MapLibre jumps instead.
    if (camera !== shown.camera) map.easeTo({ ...toOptions(camera), duration: easeMs });
  }
}

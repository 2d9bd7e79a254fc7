declare namespace ReactNavigation {
  interface RootParamList {
    /** Without an id, the rider's own. */
    World: { riderId: string } | undefined;
    /** A new private area, on a map that opens around these places. */
    DrawArea: { around: readonly { lat: number; lng: number }[] };
  }
}

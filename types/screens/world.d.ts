declare namespace ReactNavigation {
  interface RootParamList {
    /** Without an id, the rider's own. */
    World: { riderId: string } | undefined;
  }
}

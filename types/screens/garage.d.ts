declare namespace ReactNavigation {
  interface RootParamList {
    Garage: { riderId: string };
    /** Without an id, a new one. */
    EditScooter: { id: string } | undefined;
  }
}

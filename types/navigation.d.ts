declare namespace ReactNavigation {
  /** Every screen, with what it is opened with. */
  interface RootParamList {
    Welcome: undefined;
    Email: undefined;
    Code: { email: string };

    Names: undefined;
    HomeCity: undefined;
    AcceptTerms: undefined;

    Tabs: { screen: 'Map' | 'You' } | undefined;
    Map: undefined;
    You: undefined;
    CurrentRide: undefined;
    PastRide: { id: string };
    Rider: { id: string };
    FindRiders: undefined;
    Report: { riderId: string; name: string };
    BlockedRiders: undefined;
    EditArea: { id?: string; thenShare?: boolean };
    PrivateAreas: undefined;
    Settings: undefined;
    Terms: undefined;
  }
}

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
    PickArea: { thenShare: boolean };
    PrivateAreas: undefined;
    Settings: undefined;
    Terms: undefined;
  }
}

declare namespace ReactNavigation {
  interface RootParamList {
    Contact: undefined;
    Passkeys: undefined;
    TrackingHealth: undefined;
  }
}

declare namespace ReactNavigation {
  interface RootParamList {
    Paywall: undefined;
    EditProfile: undefined;
    Ranking: undefined;
  }
}

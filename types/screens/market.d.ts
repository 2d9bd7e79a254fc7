declare namespace ReactNavigation {
  interface RootParamList {
    Market: undefined;
    Listing: { id: string };
  }
}

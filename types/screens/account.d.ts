declare namespace ReactNavigation {
  interface RootParamList {
    Contact: undefined;
  }
}

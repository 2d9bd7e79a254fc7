declare namespace ReactNavigation {
  interface RootParamList {
    DeleteAccount: undefined;
  }
}

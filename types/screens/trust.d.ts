declare namespace ReactNavigation {
  interface RootParamList {
    AccountHidden: undefined;
    DeleteAccount: undefined;
  }
}

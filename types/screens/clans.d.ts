declare namespace ReactNavigation {
  interface RootParamList {
    Clans: undefined;
    Clan: { id: string };
  }
}

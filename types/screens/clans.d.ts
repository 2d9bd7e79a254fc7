declare namespace ReactNavigation {
  interface RootParamList {
    Clans: undefined;
    Clan: { id: string };
    ManageClan: { id: string };
    /** Without an `id` it founds a clan. */
    EditClan: { id?: string };
  }
}

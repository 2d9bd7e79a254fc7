declare namespace ReactNavigation {
  interface RootParamList {
    Market: undefined;
    Listing: { id: string };
    NewListing: undefined;
    EditListing: { id: string };
    MyListings: undefined;
  }
}

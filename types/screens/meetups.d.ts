declare namespace ReactNavigation {
  interface RootParamList {
    Meetups: undefined;
    Meetup: { id: string };
  }
}

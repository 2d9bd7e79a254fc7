declare namespace ReactNavigation {
  interface RootParamList {
    Meetups: undefined;
    Meetup: { id: string };
    /** Without an `id` it makes a meetup. `savedRouteId` is set once a route is chosen or removed. */
    EditMeetup: { id?: string; savedRouteId?: string | null };
    MeetupRoute: undefined;
  }
}

declare namespace ReactNavigation {
  interface RootParamList {
    /** `reason` is the limit that the rider has just met. */
    Paywall: { reason: 'route_limit' | 'scooter_limit' } | undefined;
    EditProfile: undefined;
    Follows: { side: 'followers' | 'following' };
    Ranking: undefined;
    Garage: { riderId: string };
    /** Without an id, a new one. */
    EditScooter: { id: string } | undefined;
    /** With `toShare`, the form opens set to public. */
    EditRoute: { id: string; toShare?: boolean };
  }
}

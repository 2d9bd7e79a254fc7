const FREE = { mostRoutes: 10, mostScooters: 1 } as const;
const SUBSCRIBED = { mostRoutes: Infinity, mostScooters: 3 } as const;

export const PERKS = { free: FREE, subscribed: SUBSCRIBED } as const;

export const perksOf = (rider: {
  readonly isSubscriber: boolean;
}): typeof FREE | typeof SUBSCRIBED => (rider.isSubscriber ? SUBSCRIBED : FREE);

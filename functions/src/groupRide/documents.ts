export interface GroupRideDocuments {
  groupRides: { summarisedAt: number };
}

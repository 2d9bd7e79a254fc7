import type { Media } from '@/domain/media/media';
import type { ReportTarget } from '@/domain/social/report';

declare global {
  namespace ReactNavigation {
    /** Every screen, with what it is opened with. */
    interface RootParamList {
      Welcome: undefined;
      Email: undefined;
      Code: { email: string };

      Names: undefined;
      HomeCity: undefined;
      AcceptTerms: undefined;

      Tabs: { screen: 'Map' | 'Feed' | 'Chats' | 'Market' | 'You' } | undefined;
      Map: undefined;
      Feed: undefined;
      You: undefined;
      CurrentRide: undefined;
      PastRide: { id: string };
      Rider: { id: string };
      FindRiders: undefined;
      EditProfile: undefined;
      Follows: { side: 'followers' | 'following' };
      Ranking: undefined;
      /** Without a `target`, it is the rider who is reported. */
      Report: { riderId: string; name: string; target?: ReportTarget };
      Compose: undefined;
      AttachTrack: undefined;
      Post: { id: string };
      EditPost: { id: string };
      Route: { kind: 'route' | 'post' | 'sharedRoute'; id: string };
      Routes: undefined;
      /** With `toShare`, the form opens set to public. */
      EditRoute: { id: string; toShare?: boolean };
      Inbox: undefined;
      Viewer: { media: readonly Media[]; index: number };
      /** `slot` names the control that gets what is captured. */
      Camera: { slot: string; allowVideo?: boolean; selfie?: boolean };
      BlockedRiders: undefined;
      EditArea: { id?: string; thenShare?: boolean };
      PrivateAreas: undefined;
      Settings: undefined;
      Terms: undefined;
      /** `reason` is the limit that the rider has just met. */
      Paywall: { reason: 'route_limit' | 'scooter_limit' } | undefined;
    }
  }
}

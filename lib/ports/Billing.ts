export interface Plan {
  readonly id: string;
  readonly period: 'month' | 'year';
  /** What the store will bill, as the store writes it. */
  readonly price: string;
}

/**
 * A store's subscriptions. The store, never the app, tells the server who has one. Each method
 * rejects if the store cannot be reached.
 */
export interface Billing {
  getPlans(): Promise<readonly Plan[]>;
  getStatus(): Promise<{ readonly isSubscriber: boolean }>;
  purchase(planId: string): Promise<'purchased' | 'cancelled' | 'refused'>;
  restore(): Promise<{ readonly isSubscriber: boolean }>;
  /** Opens the store's own page, which is where a subscription is cancelled. */
  manage(): Promise<void>;
}

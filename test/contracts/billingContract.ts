import type { Billing } from '@/lib/ports/Billing';

type Outcome = Awaited<ReturnType<Billing['purchase']>>;

/** A rider who has never subscribed, on a phone of their own. */
interface Customer {
  /** Starts the app. A purchase then meets this end at the store's till. */
  launch(outcome: Outcome): Billing;
  /** What the server holds, once the store has told it all that it will. */
  isSubscriberOnServer(): Promise<boolean>;
  /** As if the store's word had never reached the server. */
  forgetOnServer(): Promise<void>;
}

/** What every `Billing`, with its way to the server, must do. */
export function testBillingContract(newCustomer: () => Promise<Customer>): void {
  let customer: Customer;
  beforeEach(async () => {
    customer = await newCustomer();
  });

  const relaunched = () => customer.launch('cancelled');
  async function buy(outcome: Outcome): Promise<Outcome> {
    const billing = customer.launch(outcome);
    return billing.purchase((await billing.getPlans())[0]!.id);
  }
  async function expectSubscriber(isSubscriber: boolean): Promise<void> {
    expect(await relaunched().getStatus()).toEqual({ isSubscriber });
    expect(await customer.isSubscriberOnServer()).toBe(isSubscriber);
  }

  test('each plan has an id of its own and a price', async () => {
    const plans = await relaunched().getPlans();
    expect(plans).not.toEqual([]);
    expect(new Set(plans.map(({ id }) => id)).size).toBe(plans.length);
    for (const { price } of plans) expect(price).toMatch(/\p{Nd}/u);
  });

  test('a purchase reaches the server, and outlasts a restart and a later refusal', async () => {
    expect(await buy('purchased')).toBe('purchased');
    await buy('refused');
    await expectSubscriber(true);
  });

  test.each(['refused', 'cancelled'] as const)('a %s purchase changes nothing', async (outcome) => {
    expect(await buy(outcome)).toBe(outcome);
    expect(await relaunched().restore()).toEqual({ isSubscriber: false });
    await expectSubscriber(false);
  });

  test('a plan that is not on sale is refused', async () => {
    expect(await customer.launch('purchased').purchase('never-offered')).toBe('refused');
    await expectSubscriber(false);
  });

  test('restoring tells the server again', async () => {
    await buy('purchased');
    await customer.forgetOnServer();
    expect(await relaunched().restore()).toEqual({ isSubscriber: true });
    await expectSubscriber(true);
  });
}

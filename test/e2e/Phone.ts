import { expect, type Page } from '@playwright/test';

import type { Simulator } from '@/dev/browser/simulator/Simulator';

import { uniqueEmail, uniqueName } from '../support/backend';
import { newestCode } from '../support/mailbox';

/** The app in one browser, used as a rider would use it. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The world around the phone: where it goes, its signal and its permissions. */
  world<Name extends keyof Simulator>(name: Name, ...args: Parameters<Simulator[Name]>) {
    return this.page.evaluate(
      ([method, given]) => Reflect.apply(window.simulator[method], window.simulator, given),
      [name, args] as [keyof Simulator, unknown[]],
    ) as Promise<Awaited<ReturnType<Simulator[Name]>>>;
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  tab = (name: string) => this.page.getByRole('tab', { name });
  figure = (name: string | RegExp) => this.page.getByRole('group', { name, exact: true });
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  sharingSwitch = () => this.toggle('Share live location');
  choice = (name: string) => this.page.getByRole('radio', { name, exact: true });
  toggle = (name: string) => this.page.getByRole('switch', { name });
  /** Shows once the Map has heard from the server. */
  nearbyCount = () => this.text(/^No other riders nearby$| riding near you$/);
  ownMarker = () => this.page.getByRole('img', { name: 'Your position' });
  marker = (name: string | RegExp) =>
    this.page.getByRole('region', { name: 'Live map' }).getByRole('button', { name, exact: true });

  async open(link = '') {
    await this.page.goto(`/${link}`);
    await this.page.waitForFunction(() => window.simulator);
  }

  async askForCode(email: string) {
    await this.button('Continue with email').click();
    await this.field('Email').fill(email);
    await this.button('Send code').click();
    await expect(this.heading('Check your email')).toBeVisible();
    return newestCode(email.trim().toLowerCase());
  }

  async signIn(email = uniqueEmail()) {
    const code = await this.askForCode(email);
    await this.field('6-digit code').fill(code);
  }

  /** Stops at the community terms. */
  async fillInProfile(handle = uniqueName(), name = 'Ann Lee') {
    await this.field('Display name').fill(name);
    await this.field('Handle').fill(handle);
    await this.button('Continue').click();
    await this.field('Home city').fill('chicago');
    await this.button('Chicago Illinois, United States').click();
  }

  async allowPermissions() {
    await expect(this.heading('Ready to roll')).toBeVisible();
    await this.button('Continue').click();
    await expect(this.button('Start Ride')).toBeVisible();
  }

  async signOut() {
    await this.tab('You').click();
    await this.button('Settings').click();
    await this.button('Sign out').click();
    await this.confirm('Sign out');
    await expect(this.button('Continue with email')).toBeVisible();
  }

  async closeSheet() {
    await this.button('Close').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async confirm(action: string) {
    await this.page.getByRole('alertdialog').getByRole('button', { name: action }).click();
  }

  async shareForFirstTime(choice: 'Show me here' | 'Hide me around here') {
    await this.sharingSwitch().click();
    await this.button(choice).click();
    await expect(this.sharingSwitch()).toBeChecked();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async startRide(speed = 1) {
    await this.world('setSpeed', speed);
    await this.button('Start Ride').click();
    await expect(this.text('GPS good')).toBeVisible();
  }

  ride = (km: number, bearing = 0, kmh = 20) => this.world('rideStraight', { km, kmh, bearing });

  async recordAndSave(km: number) {
    await this.startRide(200);
    await this.ride(km);
    await this.finishRide();
    await this.button('Save ride').click();
  }

  async finishRide() {
    const hold = this.button('Hold to finish');
    await hold.hover();
    await this.page.mouse.down();
    await expect(hold).toBeHidden();
    await this.page.mouse.up();
  }
}

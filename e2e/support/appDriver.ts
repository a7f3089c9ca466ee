import type { Subscription } from '@torenwacht/common/subscription';
import type { Locator, Page } from 'playwright-core';

type TabName = 'Live' | 'Zoeken' | 'Favorieten' | 'Instellingen';
type FavoriteCategory = 'Plaats' | 'Gemeente' | 'Kazerne';

/** "Later" skips the system prompt; the others are its two buttons. */
export type PermissionAnswer = 'Later' | 'Toestaan' | 'Niet toestaan';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SWIPE_DISTANCE = 110;

/** Operates the app in `page` through what a user sees. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getSelectedTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name, selected: true });
  }

  getNotification(): Locator {
    return this.page.getByRole('region', { name: 'Systeemmelding' });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).first().click();
  }

  async tapButtons(names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.tapButton(name);
    }
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.page.getByRole('switch', { name }).click();
  }

  async toggleCheckbox(name: string | RegExp): Promise<void> {
    await this.page.getByRole('checkbox', { name }).click();
  }

  async selectRadio(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async typeText(text: string): Promise<void> {
    await this.page.getByRole('textbox').fill(text);
  }

  async searchIncidents(query: string): Promise<void> {
    await this.openTab('Zoeken');
    await this.typeText(query);
  }

  async openAddSheet(category: FavoriteCategory): Promise<void> {
    await this.openTab('Favorieten');
    await this.tapButton(/toevoegen$/i);
    await this.selectRadio(category);
  }

  async addFavorite(
    name: string,
    category: FavoriteCategory = 'Plaats',
  ): Promise<void> {
    await this.openAddSheet(category);
    await this.typeText(name);
    await this.toggleCheckbox(new RegExp(`^${name} `));
    await this.tapButton('Sluiten');
  }

  async swipeRowLeft(name: RegExp): Promise<void> {
    const row = this.getButton(name);
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, {
      steps: 10,
    });
    await this.page.mouse.up();
  }

  /** Signals a return to the foreground, on which the app polls at once. */
  async resumeApp(): Promise<void> {
    await this.page.dispatchEvent('html', 'visibilitychange');
  }

  async relaunchApp(): Promise<void> {
    // A read waits for pending IndexedDB writes, which a reload would abort.
    await this.page.context().storageState({ indexedDB: true });
    await this.page.reload();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Resolves once the server has stored a subscription that `isExpected`. */
  async waitForSubscription(
    isExpected: (subscription: Subscription) => boolean = () => true,
  ): Promise<void> {
    await this.page.waitForResponse(
      response =>
        response.request().method() === 'PUT' &&
        response.ok() &&
        isExpected(response.request().postDataJSON()),
    );
  }

  async completeOnboarding(answer: PermissionAnswer = 'Later'): Promise<void> {
    await this.tapButton('Volgende');
    await this.tapButtons(
      answer === 'Later'
        ? [answer]
        : ['Meldingen toestaan', answer, 'Volgende'],
    );
    await this.getButton('Kies je plaats').waitFor();
    await this.tapButton('Later');
    await Promise.all([
      answer === 'Toestaan' && this.waitForSubscription(),
      this.tapButton('Begrepen'),
    ]);
    await this.page.getByRole('tablist').waitFor();
  }
}

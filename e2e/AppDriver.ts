import type { Locator, Page } from '@playwright/test';

/** Operates the browser preview by the labels that a user sees or hears. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launchScenario(scenario: string, parameters: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ scenario, menu: 'off', ...parameters })}`);
  }

  getControl(name: string | RegExp): Locator {
    const options = { name, exact: true };
    return this.page
      .getByRole('button', options)
      .or(this.page.getByRole('radio', options))
      .or(this.page.getByRole('checkbox', options));
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async tapControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getControl(name).first().click();
  }

  async fillFields(textsByName: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textsByName)) {
      await this.getField(name).fill(text);
      await this.getField(name).blur();
    }
  }
}

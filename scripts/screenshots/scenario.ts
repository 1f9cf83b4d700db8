import { getFood } from '@gout/catalog';
import type { Language } from '@gout/domain';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview by roles and translated labels, so that a scenario runs in any language. */
export class PreviewDriver {
  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly t: TFunction,
  ) {}

  /** Presses the first visible control whose label contains `name`. */
  async pressControl(name: string, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, { name }).first().click();
  }

  async enterText(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name }).first().fill(text);
  }

  async openTab(name: 'Check' | 'Log' | 'Insights' | 'Labs' | 'Settings'): Promise<void> {
    await this.pressControl(this.t(`common.tabs.${name}`), 'tab');
  }

  async searchFood(query: string): Promise<void> {
    await this.page.getByRole('searchbox').fill(query);
  }

  async openFood(foodId: string): Promise<void> {
    const name = getFood(foodId).names[this.language];
    await this.searchFood(name);
    await this.pressControl(`${name}, `);
  }
}

export interface Scenario {
  name: string;
  /** Query parameters of the preview. The default, `sample=0`, is an empty diary. */
  query?: string;
  openScreen?(driver: PreviewDriver, t: TFunction): Promise<void>;
}

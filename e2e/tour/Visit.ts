import type { Language } from '@marketplace/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestFile } from '../support/api';
import { rawKeys, seriousViolations } from './inspect';
import { drawn, pictureSizes, pictureSmall, picturing } from './pictures';
import { brokenText, withLargeText } from './textSize';
import { containing, exactly, wordsIn } from './words';

type Role = Parameters<Page['getByRole']>[0];

/** What a state shows on purpose, and would be a fault in any other. */
type Showing = 'skeleton' | 'retry';

/** One person's way through the app. Controls are found by the app's own words. */
export class Visit {
  constructor(
    readonly page: Page,
    private readonly language: Language,
    private readonly onLaptop: boolean,
  ) {}

  async go(link: string): Promise<void> {
    await this.page.goto(link);
  }

  /** The control of this name. An open sheet or dialog comes last in the page, and so wins. */
  find(name: string, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: exactly(name) }).last();
  }

  press(name: string, role?: Role): Promise<void> {
    return this.find(name, role).click();
  }

  /** Presses the first control that says this among other things, such as a row or a select. */
  pressRow(text: string, role: Role = 'button'): Promise<void> {
    return this.page
      .getByRole(role, { name: containing(text) })
      .first()
      .click();
  }

  type(label: string, text: string): Promise<void> {
    return this.find(label, 'textbox').fill(text);
  }

  async chooseFiles(button: Locator, files: TestFile[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (await chooser).setFiles(files);
  }

  async waitFor(text: string): Promise<void> {
    await this.page.getByText(containing(text)).filter({ visible: true }).first().waitFor();
  }

  /** Checks what is on show and, for `npm run screenshots`, pictures it. */
  async see(name: string, showing?: Showing): Promise<void> {
    const { page, language } = this;
    const loading = page.getByRole('progressbar');
    const retry = this.find(wordsIn(language).common.retry);
    await expect(page.locator('[role=main]'), name).toContainText(/\S/);
    if (showing === 'skeleton') await expect(loading.first(), name).toBeVisible();
    else await expect(loading, name).toHaveCount(0);
    await expect(retry, name).toHaveCount(showing === 'retry' ? 1 : 0);
    await drawn(page);

    for (const inspect of [rawKeys, seriousViolations, brokenText]) {
      expect.soft(await inspect(page), name).toEqual([]);
    }
    if (picturing) await pictureSizes(page, language, name, this.onLaptop);

    await withLargeText(page, async () => {
      await drawn(page);
      expect.soft(await brokenText(page), `${name}, with text at 200%`).toEqual([]);
      if (picturing) await pictureSmall(page, `${language}/large-text`, name);
    });
  }

  /** Sees the sheet or dialog just opened, which must hold the focus and close on Escape. */
  async seeAndClose(name: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await expect(dialog.locator(':focus'), name).toHaveCount(1);
    await this.see(name);
    await this.page.keyboard.press('Escape');
    await expect(dialog, name).toHaveCount(0);
  }
}

import type { Page } from '@playwright/test';
import path from 'node:path';
import { projectRoot } from './sandbox';

const LONGEST_FADE = 400;

/** With `SCREENSHOTS=1`, writes `screenshots/NAME.png`. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS !== '1') return;
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LONGEST_FADE);
  await page.screenshot({ path: path.join(projectRoot, 'screenshots', `${name}.png`) });
}

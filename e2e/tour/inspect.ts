import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function rawKeys(page: Page): Promise<string[]> {
  const text = await page.locator('body').innerText();
  return text.match(/\b[a-z]+\.[a-z]+[A-Z.]\w+|{{|undefined|NaN/g) ?? [];
}

export async function seriousViolations(page: Page): Promise<string[]> {
  // Legacy mode spares a second tab for each run, and loses only frames, which the app has none of.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
}

import type { Page } from '@playwright/test';
import path from 'node:path';
import { projectRoot } from '../support/sandbox';

export const picturing = process.env.SCREENSHOTS === '1';

export const SMALL_PHONE = { width: 360, height: 640 };
const PHONE = { width: 390, height: 844 };
const LAPTOP = { width: 1280, height: 800 };
const TALLEST = 2400;

/** Waits until the window has been laid out and drawn, pictures included. */
export const drawn = (page: Page): Promise<void> =>
  page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    await frame();
    await frame();
    await document.fonts.ready;
    const eager = [...document.images].filter(({ loading }) => loading !== 'lazy');
    await Promise.allSettled(eager.map((image) => image.decode()));
    await frame();
  });

const hiddenByScrolling = (page: Page) =>
  page.evaluate(() => {
    const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const scrollers = [...top.querySelectorAll('div')].filter(
      (box) =>
        box.checkVisibility({ visibilityProperty: true }) &&
        getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });

async function shoot(page: Page, file: string, size: typeof PHONE) {
  await page.setViewportSize(size);
  await drawn(page);
  await page.screenshot({ path: path.join(projectRoot, 'screenshots', `${file}.png`) });
}

/** The small phone's window, and beside it all that scrolls there. */
export async function pictureSmall(page: Page, folder: string, name: string): Promise<void> {
  await shoot(page, `${folder}/${name}`, SMALL_PHONE);
  const hidden = await hiddenByScrolling(page);
  if (hidden === 0) return;
  const height = Math.min(TALLEST, SMALL_PHONE.height + hidden);
  await shoot(page, `${folder}-whole/${name}`, { ...SMALL_PHONE, height });
  await page.setViewportSize(SMALL_PHONE);
}

export async function pictureSizes(page: Page, language: string, name: string, laptop: boolean) {
  for (const size of laptop ? [PHONE, LAPTOP] : [PHONE]) {
    await shoot(page, `${language}/${size.width}/${name}`, size);
  }
  await pictureSmall(page, `${language}/${SMALL_PHONE.width}`, name);
}

import type { Locator, Page } from '@playwright/test';
import type { AppFrame, Chapter } from './frames';

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { CAPTION_HEIGHT, CHAPTERS, renderAppFrame, renderTitleFrame } from './frames';

const FRAME_RATE = 25;
const FRAME_SECONDS = 1 / FRAME_RATE;
const TITLE_SECONDS = 4;
const CAPTION_SECONDS = 4.4;
const STEP_SECONDS = 1;
const TAP_RADII = [44, 36, 30, 26, 23];
const TAP_SECONDS = 0.36;
const SCROLL_FRAME_COUNT = 16;
const ANIMATION_DELAY_MS = 500;
const IMAGE_OPTIONS = { type: 'jpeg', quality: 98 } as const;

export type Recorder = Awaited<ReturnType<typeof createRecorder>>;

/** Builds a video from screenshots of `page`. Each has a set duration, so the machine's speed does not show. */
export async function createRecorder(page: Page, frameDirectory: string) {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const framePage = await page.context().newPage();
  await framePage.setViewportSize({ width, height: height + CAPTION_HEIGHT });
  const frames: { fileName: string; seconds: number }[] = [];
  let chapter: Chapter = CHAPTERS[0];
  let caption = '';

  async function addFrame(html: string, seconds: number) {
    const fileName = `${frames.length}.jpeg`;
    await framePage.setContent(html);
    await framePage.screenshot({ ...IMAGE_OPTIONS, path: path.join(frameDirectory, fileName) });
    frames.push({ fileName, seconds });
  }

  async function addAppFrame(seconds: number, overrides: Partial<AppFrame> = {}) {
    const screenshot = overrides.screenshot ?? (await page.screenshot(IMAGE_OPTIONS));
    await addFrame(renderAppFrame({ chapter, caption, screenshot, ...overrides }), seconds);
  }

  async function showScreen(seconds = STEP_SECONDS) {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await addAppFrame(seconds);
  }

  /** Shows `text` above the screen, once `subject` is on it. */
  async function showCaption(text: string, subject: Locator) {
    await subject.first().waitFor();
    caption = text;
    await showScreen(CAPTION_SECONDS);
  }

  async function tapElement(element: Locator) {
    await element.click({ trial: true });
    await showScreen();
    const box = await element.evaluate((node) => node.getBoundingClientRect().toJSON());
    const screenshot = await page.screenshot(IMAGE_OPTIONS);
    for (const radius of TAP_RADII) {
      const tap = { x: box.x + box.width / 2, y: box.y + box.height / 2, radius };
      await addAppFrame(radius === TAP_RADII.at(-1) ? TAP_SECONDS : FRAME_SECONDS, { screenshot, tap });
    }
    await element.click();
  }

  async function scrollScreen(distance: number) {
    const getOffset = (index: number) => (distance * (1 - Math.cos((Math.PI * index) / SCROLL_FRAME_COUNT))) / 2;
    await showScreen();
    await page.mouse.move(1, height / 2);
    for (let index = 0; index < SCROLL_FRAME_COUNT; index++) {
      await page.mouse.wheel(0, getOffset(index + 1) - getOffset(index));
      await addAppFrame(FRAME_SECONDS);
    }
  }

  /** Writes an H.264 MP4 that can play before it has downloaded, and returns its duration in seconds. */
  function encodeVideo(outputPath: string): number {
    const listPath = path.join(frameDirectory, 'frames.txt');
    const entries = frames.map(({ fileName, seconds }) => `file ${fileName}\nduration ${seconds}\n`);
    const durationSeconds = frames.reduce((sum, frame) => sum + frame.seconds, 0);
    // ffmpeg ignores the duration of the last entry.
    writeFileSync(listPath, [...entries, entries.at(-1)].join(''));
    const options = `-t ${durationSeconds} -vf fps=${FRAME_RATE},scale=out_color_matrix=bt709:out_range=tv,format=yuv420p
      -colorspace bt709 -c:v libx264 -profile:v high -level 4.0 -preset slow -crf 24 -movflags +faststart`;
    execFileSync('ffmpeg', ['-y', '-v', 'error', '-f', 'concat', '-i', listPath, ...options.split(/\s+/), outputPath]);
    return durationSeconds;
  }

  return {
    showTitle: (...texts: Parameters<typeof renderTitleFrame>) => addFrame(renderTitleFrame(...texts), TITLE_SECONDS),
    startChapter: (name: Chapter) => void (chapter = name),
    showCaption,
    tapElement,
    scrollScreen,
    encodeVideo,
  };
}

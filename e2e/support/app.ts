import type { Locator, Page } from '@playwright/test';

import { readEmailCode } from './emails';
import { API_URL } from './stack';

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Locates text on the current screen. The screens below it stay mounted, but hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Delivers a `niyam://` link, as the operating system would. */
export async function openDeepLink(page: Page, url: string): Promise<void> {
  await page.evaluate(`niyam.links.emit(${JSON.stringify(url)})`);
}

/** Goes from the Sign-in screen to code entry. */
export async function requestEmailCode(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
}

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await requestEmailCode(page, email);
  await page.getByLabel('6-digit code').fill(readEmailCode(email));
}

/** Goes from Profile to the Sign-in screen. */
export async function signOut(page: Page) {
  await pressButton(page, 'Sign out of this phone');
  await pressButton(page, 'Sign out');
}

/** Makes requests fail at once, and the WebSocket from the next reload. Returns a function that ends the outage. */
export async function simulateServerOutage(page: Page): Promise<() => void> {
  let isDown = true;
  await page.route(`${API_URL}/**`, (route) => (isDown ? route.abort('connectionrefused') : route.fallback()));
  await page.routeWebSocket(/\/ws$/, (socket) => (isDown ? socket.close() : socket.connectToServer()));
  return () => {
    isDown = false;
  };
}

import { randomUUID } from 'node:crypto';
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { STATE_DIRECTORY } from './stack';

export function createEmailAddress(): string {
  return `trader.${randomUUID().slice(0, 8)}@niyam.test`;
}

/** Returns the emails that the server has written for `address`, oldest first. */
export function readEmails(address: string): string[] {
  return globSync(path.join(STATE_DIRECTORY, 'emails/*'))
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .filter((text) => text.includes(`To: ${address}`));
}

/** Returns the one-time code in the latest email to `address`. */
export function readEmailCode(address: string): string {
  const match = /Your Niyam code is (\d{6})/.exec(readEmails(address).at(-1) ?? '');
  if (!match) throw new Error(`No email to ${address} in ${STATE_DIRECTORY} contains a code.`);
  return match[1];
}

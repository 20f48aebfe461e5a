import { execFileSync } from 'node:child_process';
import { findPackageJSON } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
export const PLATFORMS = ['android', 'ios'] as const;
export const HERMES_BINARY_DIRECTORY_NAME = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

export type Platform = (typeof PLATFORMS)[number];

/** Runs a command in the app's directory and returns its output. Throws if it fails. */
export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8', stdio: 'pipe' });
}

export function resolvePackageDirectory(packageName: string): string {
  const manifestPath = findPackageJSON(packageName, import.meta.url);
  if (!manifestPath) throw new Error(`Package ${packageName} is not installed.`);
  return path.dirname(manifestPath);
}

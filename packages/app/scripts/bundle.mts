// Checks the native projects, and builds each platform's release bundle as Hermes bytecode in build/.
import type { Platform } from './commands.mts';

import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  HERMES_BINARY_DIRECTORY_NAME,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  resolvePackageDirectory,
  runCommand,
} from './commands.mts';
import { checkAutolinking, checkCodegen, checkGradlePaths } from './nativeChecks.mts';

const FORBIDDEN_DIRECTORIES = [path.join(APP_DIRECTORY, 'dev'), resolvePackageDirectory('react-native-web')];

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function writeBuildSettings(buildType: 'debug' | 'release'): void {
  runCommand('node', ['scripts/writeBuildSettings.mts', buildType]);
}

function buildBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkSources(listSources(JSON.parse(readFileSync(sourceMapPath, 'utf8'))));

  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${path.relative(APP_DIRECTORY, bytecodePath)}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

function checkSources(sources: string[]): void {
  assert(sources.includes(path.join(APP_DIRECTORY, 'index.js')), 'The source map lacks the absolute path of index.js.');
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory + path.sep)),
  );
  assert(forbiddenSources.length === 0, `The bundle contains development code:\n${forbiddenSources.join('\n')}`);
}

function compileBytecode(bundlePath: string): string {
  const compilerDirectory = resolvePackageDirectory('hermes-compiler');
  const compilerPath = path.join(compilerDirectory, 'hermesc', HERMES_BINARY_DIRECTORY_NAME, 'hermesc');
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

try {
  writeBuildSettings('release');
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  checkGradlePaths();
  checkAutolinking();
  checkCodegen();
  console.log('Gradle paths, autolinking and codegen passed.');
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
} finally {
  // A running Metro server must not keep serving the release's API address to a debug build.
  delete process.env.NIYAM_API_URL;
  writeBuildSettings('debug');
}

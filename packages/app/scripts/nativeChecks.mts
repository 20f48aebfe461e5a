// Checks of the native projects that need neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  HERMES_BINARY_DIRECTORY_NAME,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  resolvePackageDirectory,
  runCommand,
} from './commands.mts';

const ANDROID_DIRECTORY = path.join(APP_DIRECTORY, 'android');
const GRADLE_FILE_NAMES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const GRADLE_PATH_PATTERN = /["']((?:\.\.|\$rootDir)\/[^"']+)["']/g;

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

/** Asserts that every dependency with native code is linked on both platforms. */
export function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runCommand('react-native', ['config']));
  for (const packageName of listNativePackages()) {
    for (const platform of PLATFORMS) {
      assert(dependencies[packageName]?.platforms[platform], `${packageName} is not autolinked on ${platform}.`);
    }
  }
}

/** Asserts that codegen produces the native interface of every dependency that declares one. */
export function checkCodegen(): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${outputPath}`]);
  for (const packageName of listNativePackages()) {
    const specName = readManifest(resolvePackageDirectory(packageName)).codegenConfig?.name;
    if (!specName) continue;
    const generatedPaths = globSync(`**/${specName}*`, { cwd: outputPath });
    assert(generatedPaths.length > 0, `Codegen produced no ${specName} for ${packageName}.`);
  }
}

/** Asserts that every relative path in the Gradle files exists. They depend on where npm hoists each package. */
export function checkGradlePaths(): void {
  for (const fileName of GRADLE_FILE_NAMES) {
    const filePath = path.join(ANDROID_DIRECTORY, fileName);
    for (const [, gradlePath] of readFileSync(filePath, 'utf8').matchAll(GRADLE_PATH_PATTERN)) {
      const expandedPath = gradlePath
        .replace('$rootDir', ANDROID_DIRECTORY)
        .replace('%OS-BIN%', HERMES_BINARY_DIRECTORY_NAME);
      const absolutePath = path.resolve(path.dirname(filePath), expandedPath);
      assert(existsSync(absolutePath), `android/${fileName} refers to ${gradlePath}, which does not exist.`);
    }
  }
}

function listNativePackages(): string[] {
  return Object.keys(readManifest(APP_DIRECTORY).dependencies).filter((packageName) =>
    existsSync(path.join(resolvePackageDirectory(packageName), 'android')),
  );
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

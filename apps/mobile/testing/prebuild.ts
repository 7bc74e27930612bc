import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const APP_DIRECTORY = resolve(__dirname, '..');
const NODE_MODULES_DIRECTORY = resolve(APP_DIRECTORY, '../../node_modules');

function runTool(name: string, args: string[], cwd: string): string {
  return execFileSync(join(NODE_MODULES_DIRECTORY, '.bin', name), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the app's native configuration to `outputDirectory` and generates both projects there. */
export function runPrebuild(outputDirectory: string): void {
  for (const path of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(APP_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, join(outputDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], outputDirectory);
}

/** Returns the root directory of each package that Gradle links, by package name. */
export function findAndroidPackages(): Record<string, string> {
  const runAutolinking = (command: string): string =>
    runTool(
      'expo-modules-autolinking',
      [command, '--platform', 'android', '--json'],
      APP_DIRECTORY,
    );
  const expoModules: Record<string, { path: string }> = JSON.parse(runAutolinking('search'));
  const { dependencies }: { dependencies: Record<string, { root: string }> } = JSON.parse(
    runAutolinking('react-native-config'),
  );
  return Object.fromEntries([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path]),
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root]),
  ]);
}

/** Returns the permissions that remain when Gradle merges the packages' manifests into the app's. */
export function listAndroidPermissions(
  appManifest: string,
  packageDirectories: string[],
): string[] {
  const packageManifests = packageDirectories
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
  const elements = [appManifest, ...packageManifests].join().match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (element: string): string =>
    /android:name="([^"]+)"/.exec(element)?.[1] ?? element;
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

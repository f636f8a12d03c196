import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ESLint } from 'eslint';
import { execa } from 'execa';
import { afterAll, expect, test } from 'vitest';

const root = join(import.meta.dirname, '../..');
const inApp = (path) => join(root, 'apps/mobile', path);
// Inside the workspace, where Node finds its packages.
const project = await mkdtemp(join(root, 'out/phone-project-'));
afterAll(() => rm(project, { recursive: true }));

test("Android's release manifest takes the maps key from .env.production", async () => {
  const gradle = await readFile(inApp('android/app/build.gradle'), 'utf8');
  const [, mode] = gradle.match(/release \{\s+manifestPlaceholders.* = mapsKey\("(\w+)"\)/);
  const [, before, after] = gradle.match(/askNode\("(.*)" \+ mode \+ "(.*)"\)/);
  await writeFile(join(project, '.env.production'), 'EXPO_PUBLIC_MAPS_KEY=release-key');
  const { stdout } = await execa({ cwd: project })`node --print ${before + mode + after}`;
  expect(stdout).toBe('release-key');
});

test("an iOS release asks React Native's script for a source map", async () => {
  await mkdir(join(project, 'scripts'));
  const script = '#!/bin/sh\necho map > "$SOURCEMAP_FILE"';
  await writeFile(join(project, 'scripts/react-native-xcode.sh'), script, { mode: 0o755 });
  const env = {
    CONFIGURATION: 'Release',
    NODE_BINARY: process.execPath,
    PROJECT_DIR: project,
    REACT_NATIVE_PATH: project,
  };
  await execa({ cwd: project, env })`bash ${inApp('ios/bundle.sh')}`;
  expect(await readFile(join(project, 'build/main.jsbundle.map'), 'utf8')).toBe('map\n');
});

test('Info.plist has the keys that App Store Connect asks for', async () => {
  const plist = await readFile(inApp('ios/Tendnest/Info.plist'), 'utf8');
  expect(plist).toMatch(/NSLocationAlwaysAndWhenInUseUsageDescription<\/key>\s+<string>\w/);
  expect(plist).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s+<false\/>/);
});

test.each(['apps/mobile', 'packages/shared'])(
  'lint bans what Hermes lacks in %s',
  async (folder) => {
    const [{ messages }] = await new ESLint({ cwd: root }).lintText(
      'export const groups = Object.groupBy([2, 1].toSorted(), String);',
      { filePath: `${folder}/src/sample.ts` }
    );
    expect(messages.map(({ ruleId }) => ruleId)).toEqual(Array(2).fill('no-restricted-properties'));
  }
);

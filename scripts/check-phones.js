// Checks as much of both phone builds as can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { minify } from 'rolldown/utils';

const LARGEST_BUNDLE_MB = 6.5;
const SERVER_URL = 'https://care.example.com';
const SHIPPED_SOURCE = /^\/(node_modules\/|packages\/shared\/src\/|apps\/mobile\/)/;
const HERMES_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'apps/mobile');
const out = join(root, 'out/phones');
const installed = (...path) => join(root, 'node_modules', ...path);
const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

const run = execa({
  cwd: app,
  preferLocal: true,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    // Metro caches code with its settings written in, so a real build must not share this cache.
    TMPDIR: out,
  },
});

async function autolinking(...command) {
  return JSON.parse((await run`expo-modules-autolinking ${command} --json`).stdout);
}

/** The app's dependencies that hold native code. */
async function nativeLibraries() {
  const { dependencies } = await readJson(join(app, 'package.json'));
  const libraries = [];
  for (const [name, version] of Object.entries(dependencies)) {
    if (version.startsWith('workspace:') || name === 'react-native') continue;
    const files = await readdir(installed(name));
    if (files.includes('android')) libraries.push(await readJson(installed(name, 'package.json')));
  }
  return libraries;
}

async function checkLinking(libraries) {
  const { duplicates } = await autolinking('verify');
  assert.deepEqual(duplicates, [], 'A native library is installed in two versions');
  for (const platform of ['ios', 'android']) {
    const { dependencies } = await autolinking('react-native-config', '--platform', platform);
    const { modules } = await autolinking('resolve', '--platform', platform);
    for (const { name } of libraries) {
      const isLinked =
        name in dependencies || modules.some(({ packageName }) => packageName === name);
      assert(isLinked, `${name} is not linked on ${platform}`);
    }
  }
  console.log(`Autolinking finds all ${libraries.length} native libraries on both platforms.`);
}

async function checkCodegen(libraries) {
  const folder = join(out, 'codegen');
  await rm(folder, { recursive: true, force: true });
  await run`node ${installed('react-native/scripts/generate-codegen-artifacts.js')} --path ${app} --targetPlatform all --outputPath ${folder}`;
  const specs = libraries.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode ? codegenConfig.name : []
  );
  for (const platformFolder of ['android', 'build/generated/ios']) {
    const files = await readdir(join(folder, platformFolder), { recursive: true });
    for (const spec of specs) {
      assert(
        files.some((file) => file.includes(spec)),
        `No code for ${spec} in ${platformFolder}`
      );
    }
  }
  console.log(`Codegen writes all ${specs.length} interfaces for both platforms.`);
}

async function checkBundle(platform) {
  const file = join(out, `${platform}.js`);
  // The two platforms are bundled side by side, with half of the cores each.
  const workers = Math.ceil(availableParallelism() / 2);
  // As in Xcode and Gradle, Hermes is given the bundle unminified.
  await run`expo export:embed --platform ${platform} --dev false --minify false --max-workers ${workers} --entry-file ${join(app, 'index.js')} --bundle-output ${file} --sourcemap-output ${file}.map`;

  const bundle = await readFile(file, 'utf8');
  const minified = await minify(file, bundle, { compress: false });
  assert.deepEqual(minified.errors, []);
  const megabytes = Buffer.byteLength(minified.code) / 1e6;
  const { sources } = await readJson(`${file}.map`);
  const strays = sources.filter((source) => source.includes('/') && !SHIPPED_SOURCE.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds code that must not ship: ${strays}`);
  assert(bundle.includes(SERVER_URL), `The ${platform} bundle lacks the server's address`);
  assert(
    megabytes < LARGEST_BUNDLE_MB,
    `The ${platform} bundle is ${megabytes} MB; the limit is ${LARGEST_BUNDLE_MB} MB`
  );

  const hermes = installed('hermes-compiler/hermesc', HERMES_FOLDERS[process.platform], 'hermesc');
  await run`${hermes} -O -w -emit-binary -out ${join(out, `${platform}.hbc`)} ${file}`;
  console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB, and Hermes compiles it.`);
}

await mkdir(out, { recursive: true });
const libraries = await nativeLibraries();
await Promise.all([checkLinking(libraries), checkCodegen(libraries)]);
await Promise.all([checkBundle('ios'), checkBundle('android')]);

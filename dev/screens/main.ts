import { mkdir, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Command } from 'commander';
import pMap from 'p-map';
import { Browsing } from '../browser';
import { buildConsole, buildPreview } from '../builds';
import { REPOSITORY } from '../programs';
import { Stack } from '../stack';
import { contactSheets } from './contact-sheet';
import { Coverage } from './coverage';
import type { Catalogue } from './scene';
import { Shoot } from './shoot';

const OUT = join(REPOSITORY, 'out/screens');
const SHEETS = join(OUT, 'sheets');
const CATALOGUE = new URL('catalogue/', import.meta.url);

const LINKS = {
  TERMS_URL: 'https://tendnest.example/terms',
  PRIVACY_URL: 'https://tendnest.example/privacy',
  SUPPORT_URL: 'mailto:help@tendnest.example',
};

const command = new Command('screens')
  .description('Captures and checks every screen, into out/screens')
  .argument('[features...]', 'files of dev/screens/catalogue, without ".ts"')
  .option('--scene <pattern>', 'only scenes whose name matches', '')
  .option(
    '--variant <list>',
    'of light, dark, small, large-text, loading, error, offline, requests'
  )
  .option('--scale <number>', 'pixels to a point', Number, 1)
  .option('--jobs <number>', 'features to capture at once', Number, 1)
  .parse();
const options = command.opts<{ scene: string; variant?: string; scale: number; jobs: number }>();

const coverage = new Coverage();

function wants(scene: string, variant: string): boolean {
  const isListed = options.variant?.split(',').includes(variant) ?? true;
  return isListed && new RegExp(options.scene).test(scene);
}

/** Returns how many pictures it took. */
async function shootFeature(feature: string): Promise<number> {
  const file: { default: Catalogue; settings?: Record<string, string> } = await import(
    new URL(`${feature}.ts`, CATALOGUE).href
  );
  const stack = await Stack.start({ settings: { ...LINKS, ...file.settings } });
  const browser = await Browsing.start(stack);
  const shoot = new Shoot(browser, {
    prefix: join(OUT, feature),
    scale: options.scale,
    wants,
    coverage,
  });
  await file
    .default({ stack, app: shoot.app.bind(shoot), desk: shoot.desk.bind(shoot) })
    .catch((error: Error) => shoot.faults.push(`${error.stack}\n${error.cause ?? ''}`));
  await browser.stop();
  await stack.stop();

  const { phone, desk } = shoot.pictures;
  const sheets = [
    ...(await contactSheets(phone, 'phone', join(SHEETS, feature))),
    ...(await contactSheets(desk, 'desk', join(SHEETS, feature))),
  ];
  const count = phone.length + desk.length;
  console.log([`${feature}: ${count} pictures`, ...sheets].join('\n  '));
  for (const fault of shoot.faults) console.error(`  ✗ ${fault}`);
  if (shoot.faults.length > 0) process.exitCode = 1;
  return count;
}

const known = (await readdir(CATALOGUE)).map((file) => basename(file, '.ts'));
const unknown = command.args.find((feature) => !known.includes(feature));
if (unknown) command.error(`There is no "${unknown}". Choose from: ${known.join(', ')}`);

await Promise.all([mkdir(SHEETS, { recursive: true }), buildPreview(), buildConsole()]);
const features = command.args.length > 0 ? command.args : known;
const counts = await pMap(features, shootFeature, { concurrency: options.jobs });
if (!counts.some(Boolean)) command.error('No picture was taken.');
if (command.args.length === 0 && !options.scene && coverage.missing.length > 0) {
  command.error(`No picture shows ${coverage.missing.join(', ')}.`);
}

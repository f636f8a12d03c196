import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig } from 'rolldown';
import { areaTable } from './src/modules/places/towns/area-table';
import { townTable } from './src/modules/places/towns/town-table';

const { dependencies } = JSON.parse(readFileSync('../../package.json', 'utf8'));

const modules = readdirSync('src/modules').map((name) => [
  `module-${name}`,
  `src/modules/${name}/index.ts`,
]);
const workers = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.worker.ts'))
  .map((file) => [basename(file, '.ts'), `src/${file}`]);

export default defineConfig({
  platform: 'node',
  tsconfig: 'tsconfig.json',
  input: {
    tendnest: 'src/cli/tendnest.ts',
    index: 'src/index.ts',
    platform: 'src/platform/index.ts',
    ...Object.fromEntries([...modules, ...workers]),
  },
  external: Object.keys(dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
  plugins: [
    {
      name: 'towns',
      generateBundle() {
        this.emitFile({ type: 'asset', fileName: 'towns.tsv', source: townTable() });
        this.emitFile({ type: 'asset', fileName: 'areas.json', source: areaTable() });
      },
    },
  ],
  output: { dir: 'dist', cleanDir: true, keepNames: true },
});

import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig } from 'rolldown';
import { areaTable } from './src/modules/places/towns/area-table';
import { townTable } from './src/modules/places/towns/town-table';

const { dependencies } = JSON.parse(readFileSync('../../package.json', 'utf8'));

// Nest is bundled, because installing it brings two packages that need Node 22 and that the server
// never loads. Fastify would bring one of them too, but for the pin of light-my-request.
const NEST = ['common', 'core', 'platform-fastify', 'typeorm'].map(
  (name) => `../../node_modules/@nestjs/${name}`
);
const LOADED_BY_NEST_ON_DEMAND = [
  /^@nestjs\/(microservices|platform-express|websockets)/,
  /^@fastify\/(cors|static|view)$/,
  /^class-(transformer|validator)$/,
];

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
  external: [
    ...Object.keys(dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
    ...LOADED_BY_NEST_ON_DEMAND,
  ],
  plugins: [
    {
      name: 'towns',
      generateBundle() {
        this.emitFile({ type: 'asset', fileName: 'towns.tsv', source: townTable() });
        this.emitFile({ type: 'asset', fileName: 'areas.json', source: areaTable() });
      },
    },
    {
      name: 'licences',
      generateBundle() {
        const source = NEST.map((folder) => readFileSync(`${folder}/LICENSE`, 'utf8')).join('\n');
        this.emitFile({ type: 'asset', fileName: 'LICENSE.nestjs', source });
      },
    },
  ],
  output: { dir: 'dist', cleanDir: true, keepNames: true },
});

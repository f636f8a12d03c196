import { execSync } from 'node:child_process';
import { basename } from 'node:path';

// pnpm runs this in a developer's clone. npm runs it when installing Tendnest from a git address,
// where nothing has been built yet.
const inClone = basename(process.env.npm_execpath).startsWith('pnpm');

execSync(inClone ? 'husky' : 'npm run build', { stdio: 'inherit' });

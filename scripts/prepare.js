import { execSync } from 'node:child_process';

// pnpm runs this in a developer's clone. npm runs it when installing Tendnest from a git address,
// where nothing has been built yet.
const inClone = process.env.npm_execpath?.includes('pnpm');

execSync(inClone ? 'husky' : 'npm run build', { stdio: 'inherit' });

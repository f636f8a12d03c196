import { execSync } from 'node:child_process';
import { chmodSync, copyFileSync } from 'node:fs';
import { basename } from 'node:path';

/** Takes Gradle's wrapper from React Native's package, which keeps a binary out of the repository. */
function placeGradleWrapper() {
  for (const file of ['gradlew', 'gradlew.bat', 'gradle/wrapper/gradle-wrapper.jar']) {
    copyFileSync(`node_modules/@react-native/gradle-plugin/${file}`, `apps/mobile/android/${file}`);
  }
  chmodSync('apps/mobile/android/gradlew', 0o755);
}

// pnpm runs this in a developer's clone. npm runs it when installing Tendnest from a git address,
// where nothing has been built yet.
if (basename(process.env.npm_execpath).startsWith('pnpm')) {
  execSync('husky', { stdio: 'inherit' });
  placeGradleWrapper();
} else {
  execSync('npm run build', { stdio: 'inherit' });
}

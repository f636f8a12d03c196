import { execa } from 'execa';

export default async function prepareServer() {
  // Several projects in one run share one build and one template.
  if (process.env.TEST_DATABASE_TEMPLATE) return undefined;
  await execa({ cwd: 'apps/server', preferLocal: true })`rolldown -c`;
  const { prepareDatabaseTemplate } = await import('@tendnest/dev/stack');
  return prepareDatabaseTemplate();
}

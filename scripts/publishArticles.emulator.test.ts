import { spawnSync } from 'node:child_process';

import { articles } from '../content/articles';
import { readRecord } from '../testing/emulator/admin';

function runPublishArticles() {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/publishArticles.ts'], { encoding: 'utf8' });
}

it('publishes an article under its own id, with its verification date', async () => {
  const [{ id, title, verifiedAt }] = articles;

  runPublishArticles();

  expect(await readRecord(`infoArticles/${id}`)).toMatchObject({ title, verifiedAt, active: true });
});

it('changes nothing on a second run', () => {
  runPublishArticles();

  expect(runPublishArticles().stdout).toBe(`0 new, 0 changed, ${articles.length} unchanged, 0 refused.\n`);
});

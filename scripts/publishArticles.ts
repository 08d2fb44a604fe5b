import { parseArgs } from 'node:util';

import { articles } from '../content/articles';
import { sanitizeArticleHtml } from '../functions/src/content/sanitizeArticleHtml';
import type { ImportRecord } from '../functions/src/import/importRecord';
import { articleKind } from '../functions/src/import/kinds/contentKinds';
import { describeProblem } from './import/describeProblem';
import { formatCounts, publishRecords } from './import/publishRecords';
import { runScript } from './runScript';

runScript(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  const records = articles.map(({ id, ...fields }, index): ImportRecord => ({
    origin: 'source',
    row: index + 1,
    id,
    sourceId: id,
    fields: { ...fields, body: sanitizeArticleHtml(fields.body) },
  }));
  const { counts, refusals } = await publishRecords(values.project, articleKind, { records, refusals: [] });
  for (const refusal of refusals) {
    console.error(`Article ${refusal.row}: ${describeProblem(refusal)}`);
  }
  console.log(formatCounts(counts));
  process.exitCode = refusals.length === 0 ? 0 : 1;
});

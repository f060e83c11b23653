import { readFileSync, statSync } from 'node:fs';

import { summarizeRosterFile } from './summarizeRosterFile';

const [filePath = ''] = process.argv.slice(2);
const stats = statSync(filePath, { throwIfNoEntry: false });
if (!stats?.isFile()) {
  console.error(`"${filePath}" is not a file. Usage: npm run -s roster -- FILE`);
  process.exit(2);
}

const summary = summarizeRosterFile(stats.size, () => readFileSync(filePath));
console.log(JSON.stringify(summary));
process.exitCode = 'refused' in summary ? 1 : 0;

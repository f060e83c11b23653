import { writeFileSync } from 'node:fs';

import { buildSampleDatabase } from '../samples/buildSampleDatabase';
import { getSample } from '../samples/samples';

const [sampleName, outputPath] = process.argv.slice(2);
if (!sampleName || !outputPath) {
  console.error('Usage: npm run -s sample -- class|hall OUT.db');
  process.exit(2);
}

buildSampleDatabase(getSample(sampleName)).then((bytes) => writeFileSync(outputPath, bytes));

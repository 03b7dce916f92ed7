/** Writes an issue that uses every block type, for EPUBCheck, and prints its path. */
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { typesetEpub } from '../src/typesetting/epub/typesetEpub.js';
import { createSampleIssue } from '../test/sampleIssue.js';

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
    console.error('Usage: tsx scripts/writeSampleEpub.ts <output_directory>');
    process.exit(2);
}

const outputDirectory = resolve(directoryArgument);
await mkdir(outputDirectory, { recursive: true });
const content = await createSampleIssue(outputDirectory);
const { fileName } = await typesetEpub({ content, outputDirectory, maxPartBytes: Infinity });
console.log(join(outputDirectory, fileName));

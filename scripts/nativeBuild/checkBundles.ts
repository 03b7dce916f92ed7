import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { API_URL, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_000_000;
const OUTPUT_DIRECTORY = 'dist';
/** A source map names each module by its path from the project root. */
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|server)\//;
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = v.object({
    fileMetadata: v.object(v.entriesFromList(PLATFORMS, v.object({ bundle: v.string() }))),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

/** Exports the production entry for both platforms and checks each bundle's size and modules. */
export function checkBundles(temporaryDirectory: string): void {
    const args = ['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps'];
    if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
    runExpo(args, { projectDirectory: process.cwd(), temporaryDirectory });

    const { fileMetadata } = v.parse(metadataSchema, readOutputJson('metadata.json'));
    for (const platform of PLATFORMS) {
        checkModules(fileMetadata[platform].bundle);
        checkContent(fileMetadata[platform].bundle);
    }
}

function checkModules(bundlePath: string): void {
    const { sources } = v.parse(sourceMapSchema, readOutputJson(`${bundlePath}.map`));
    const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));

    assert(sources.includes('/src/App.tsx'), `${bundlePath}.map has an unexpected path format`);
    assert.deepEqual(developmentModules, [], `${bundlePath} contains ${developmentModules}`);
}

function checkContent(bundlePath: string): void {
    const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath));
    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler)';
    console.log(`${bundlePath}: ${bundle.length} bytes of ${format}`);

    assert(bundle.includes(API_URL), `${bundlePath} lacks EXPO_PUBLIC_API_URL=${API_URL}`);
    assert(
        bundle.length <= MAX_BUNDLE_BYTES,
        `${bundlePath} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    );
}

function readOutputJson(filePath: string): unknown {
    return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

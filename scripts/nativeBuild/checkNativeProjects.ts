import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { EXPECTED_FRAGMENTS, EXPECTED_PERMISSIONS } from './expectedNativeProjects';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json'];

/** Generates both native projects in a copy, because prebuild rewrites package.json. */
export function checkNativeProjects(temporaryDirectory: string): void {
    const projectDirectory = path.join(temporaryDirectory, 'project');
    for (const name of PREBUILD_INPUTS) {
        cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    runExpo(['prebuild', '--no-install'], { projectDirectory, temporaryDirectory });

    checkFragments(projectDirectory);
    checkPermissions(projectDirectory);
    console.log('The iOS and Android projects have the expected configuration');
}

function checkFragments(projectDirectory: string): void {
    for (const [filePath, fragments] of Object.entries(EXPECTED_FRAGMENTS)) {
        const content = readProjectFile(projectDirectory, filePath);
        for (const fragment of fragments) {
            assert(content.includes(fragment), `${filePath} lacks ${fragment}`);
        }
    }
}

function checkPermissions(projectDirectory: string): void {
    for (const { filePath, pattern, names } of EXPECTED_PERMISSIONS) {
        const matches = readProjectFile(projectDirectory, filePath).matchAll(pattern);
        const actualNames = Array.from(matches, ([, name]) => name).sort();
        assert.deepEqual(actualNames, names, `${filePath} requests ${actualNames}, not ${names}`);
    }
}

/** Returns the file's text without the whitespace between XML elements. */
function readProjectFile(projectDirectory: string, filePath: string): string {
    return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

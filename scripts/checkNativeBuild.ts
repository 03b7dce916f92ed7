// Checks the native projects and the production bundles. It needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './nativeBuild/checkBundles';
import { checkNativeProjects } from './nativeBuild/checkNativeProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inkfold-native-'));

try {
    checkNativeProjects(temporaryDirectory);
    checkBundles(temporaryDirectory);
} finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
}

import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (!outputDirectory || outputDirectory.startsWith('-')) {
    console.error('Usage: npm run screenshots -- <output_directory> [--grep <scene_pattern>]');
    process.exit(2);
}

// Playwright's own --output would empty the directory first.
const { status } = spawnSync(
    'playwright',
    ['test', '--config', __dirname, ...playwrightArguments],
    {
        stdio: 'inherit',
        env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
    },
);
process.exit(status ?? 1);

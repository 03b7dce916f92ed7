import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

const PAGE_DIRECTORY = 'src/features/reader/page';
const OUTPUT_PATH = 'src/features/reader/generated/pageAssets.ts';

function bundleFile(entryPath: string): string {
    const { outputFiles } = buildSync({
        entryPoints: [`${PAGE_DIRECTORY}/${entryPath}`],
        bundle: true,
        minify: true,
        write: false,
        // The web views of the oldest supported iOS and Android versions.
        target: ['safari16.4', 'chrome111'],
    });
    return outputFiles.map(({ text }) => text).join('');
}

// Hermes discards function source, so the app needs the page's code as a string.
writeFileSync(
    OUTPUT_PATH,
    `// Generated from ${PAGE_DIRECTORY} by \`npm run generate:reader\`. Do not edit.
export const PAGE_SCRIPT: string = ${JSON.stringify(bundleFile('main.ts'))};
export const PAGE_STYLES: string = ${JSON.stringify(bundleFile('styles/main.css'))};
`,
);

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { allRoutes } from '../src/allRoutes.js';
import { createOpenApiDocument } from '../src/http/openApiDocument.js';

const APP_OUTPUT_DIRECTORY = '../src/api/generated';
const LINK_MODULE_PATH = 'src/items/parseLink.ts';

await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(allRoutes), null, 2)}\n`);

// The app needs the cover art and the link rule while it is offline or signed out.
await mkdir(APP_OUTPUT_DIRECTORY, { recursive: true });
await copyFile('assets/coverArt.json', `${APP_OUTPUT_DIRECTORY}/coverArt.json`);
await writeFile(
    `${APP_OUTPUT_DIRECTORY}/parseLink.ts`,
    `// Generated from server/${LINK_MODULE_PATH} by \`npm run generate:api\`. Do not edit.\n${await readFile(LINK_MODULE_PATH, 'utf8')}`,
);

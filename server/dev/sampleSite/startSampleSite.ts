import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { createEditableFeedRouter } from './editableFeeds.js';
import {
    getIllustrationPath,
    getOrigin,
    listIllustrationNames,
    readContentFile,
    renderIllustrationPng,
} from './sampleContent.js';
import { FEED_WRITERS, OPML_PATH, renderOpml } from './sampleFeeds.js';
import { SAMPLE_FILES } from './sampleFiles.js';
import { renderArticlePage, renderFrontPage, renderIndexPage } from './samplePages.js';
import { SAMPLE_PUBLICATIONS, type SamplePublication } from './samplePublications.js';

export interface SampleSite {
    /** The origin, without a trailing slash. */
    url: string;
    close(): Promise<void>;
}

function addPublicationRoutes(app: Express, publication: SamplePublication): void {
    app.get(publication.path, (_request, response) => {
        response.send(renderFrontPage(publication));
    });
    for (const article of publication.articles) {
        app.get(article.path, (request, response) => {
            response.send(renderArticlePage(publication, article, getOrigin(request)));
        });
    }
    if (publication.feedPath && publication.feedFormat) {
        const writer = FEED_WRITERS[publication.feedFormat];
        // `send` sets the ETag and answers a matching If-None-Match with 304.
        app.get(publication.feedPath, (request, response) => {
            response
                .type(writer.contentType)
                .send(writer.renderFeed(publication, getOrigin(request)));
        });
    }
}

function addAssetRoutes(app: Express): void {
    app.get('/site.css', (_request, response) => {
        response.type('css').send(readContentFile('site.css'));
    });
    for (const name of listIllustrationNames()) {
        app.get(getIllustrationPath(name), async (_request, response) => {
            response.type('png').send(await renderIllustrationPng(name));
        });
    }
    for (const file of SAMPLE_FILES) {
        app.get(file.path, (_request, response) => {
            response.attachment(file.fileName).send(file.createBytes());
        });
    }
}

function createSampleApp(): Express {
    const app = express();
    app.get('/', (_request, response) => {
        response.send(renderIndexPage());
    });
    app.get(OPML_PATH, (request, response) => {
        response.type('text/x-opml').send(renderOpml(getOrigin(request)));
    });
    for (const publication of SAMPLE_PUBLICATIONS) {
        addPublicationRoutes(app, publication);
    }
    addAssetRoutes(app);
    app.use('/editions', createEditableFeedRouter());
    return app;
}

/** Listens on `host` and `port`; port 0 selects a free port. */
export async function startSampleSite({
    host,
    port,
}: {
    host: string;
    port: number;
}): Promise<SampleSite> {
    const server = createServer(createSampleApp()).listen(port, host);
    await once(server, 'listening');
    const address = server.address() as AddressInfo;
    return {
        url: `http://${host}:${address.port}`,
        async close() {
            server.close();
            server.closeAllConnections();
            await once(server, 'close');
        },
    };
}

import { create } from 'xmlbuilder2';
import type { ServerConfig } from '../config/serverConfig.js';
import { MEDIA_TYPE_BY_FILE_KIND, type IssueFileKind } from '../issues/issueFiles.js';
import type { IssuePage } from '../issues/issueQueries.js';
import type { Issue } from '../issues/issueTables.js';
import { formatArticleCount } from '../typesetting/issueLabels.js';

export const CATALOG_MEDIA_TYPE = 'application/atom+xml;profile=opds-catalog;kind=acquisition';

const AUTHOR = { name: 'Inkfold' };

const ENTRY_LINKS: { relation: string; kind: IssueFileKind }[] = [
    { relation: 'http://opds-spec.org/acquisition', kind: 'epub' },
    { relation: 'http://opds-spec.org/acquisition', kind: 'pdf' },
    { relation: 'http://opds-spec.org/image', kind: 'cover' },
    { relation: 'http://opds-spec.org/image/thumbnail', kind: 'cover' },
];

export function getCatalogUrl(config: ServerConfig): string {
    return `${config.publicUrl}/opds`;
}

function createLink(relation: string, href: string, mediaType = CATALOG_MEDIA_TYPE): object {
    return { '@rel': relation, '@href': href, '@type': mediaType };
}

function createEntry(catalogPath: string, issue: Issue): object {
    return {
        id: `urn:uuid:${issue.id}`,
        // KOReader names the downloaded file after the author and the title.
        title: `${issue.title} (${issue.date})`,
        author: AUTHOR,
        updated: issue.createdAt.toISOString(),
        content: {
            '@type': 'text',
            '#': `${formatArticleCount(issue.itemIds.length)} · ${issue.totalMinutes} min`,
        },
        link: ENTRY_LINKS.map(({ relation, kind }) =>
            createLink(
                relation,
                `${catalogPath}/issues/${issue.id}/${kind}`,
                MEDIA_TYPE_BY_FILE_KIND[kind],
            ),
        ),
    };
}

/** Returns the page at `cursor` as an OPDS 1.2 acquisition feed. */
export function renderCatalog(
    config: ServerConfig,
    userId: string,
    { issues, nextCursor }: IssuePage,
    cursor?: number,
): string {
    // Links omit the origin, so a reader keeps using the one that it holds the login for.
    const catalogPath = new URL(getCatalogUrl(config)).pathname;
    const feed = {
        '@xmlns': 'http://www.w3.org/2005/Atom',
        id: `urn:uuid:${userId}`,
        title: 'Inkfold issues',
        author: AUTHOR,
        updated: (issues[0]?.createdAt ?? new Date()).toISOString(),
        link: [
            createLink('self', cursor ? `${catalogPath}?cursor=${cursor}` : catalogPath),
            createLink('start', catalogPath),
            ...(nextCursor ? [createLink('next', `${catalogPath}?cursor=${nextCursor}`)] : []),
        ],
        entry: issues.map((issue) => createEntry(catalogPath, issue)),
    };
    return create({ encoding: 'UTF-8' }, { feed }).end({ prettyPrint: true });
}

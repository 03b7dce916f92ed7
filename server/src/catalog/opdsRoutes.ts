import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import {
    MEDIA_TYPE_BY_FILE_KIND,
    sendIssueFile,
    type IssueFileKind,
} from '../issues/issueFiles.js';
import { getIssue, listIssues } from '../issues/issueQueries.js';
import { listIssuesQuerySchema } from '../issues/issueSchemas.js';
import { authenticateCatalogRequest } from './authenticateCatalogRequest.js';
import { CATALOG_MEDIA_TYPE, renderCatalog } from './renderCatalog.js';

function defineFileRoute(operationId: string, kind: IssueFileKind): Route {
    return defineRoute(
        {
            operationId,
            summary: `Download an issue's ${kind} file; needs the catalog's HTTP Basic login`,
            method: 'get',
            path: `/opds/issues/{id}/${kind}`,
            access: 'public',
            params: idParamsSchema,
            responseMediaType: MEDIA_TYPE_BY_FILE_KIND[kind],
        },
        async ({ context, request, response, params }) => {
            const userId = await authenticateCatalogRequest(context, request);
            const issue = await getIssue(context.database, userId, params.id);
            await sendIssueFile(context.config, response, issue, kind);
        },
    );
}

/** E-readers cannot send a bearer token, so each handler checks the HTTP Basic login itself. */
export const opdsRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'getOpdsFeed',
            summary: "List built issues as an OPDS feed; needs the catalog's HTTP Basic login",
            method: 'get',
            path: '/opds',
            access: 'public',
            query: listIssuesQuerySchema,
            responseMediaType: CATALOG_MEDIA_TYPE,
        },
        async ({ context, request, response, query: { cursor } }) => {
            const userId = await authenticateCatalogRequest(context, request);
            const page = await listIssues(context.database, userId, { cursor, status: 'ready' });
            response
                .type(CATALOG_MEDIA_TYPE)
                .send(renderCatalog(context.config, userId, page, cursor));
        },
    ),
    defineFileRoute('downloadOpdsEpub', 'epub'),
    defineFileRoute('downloadOpdsPdf', 'pdf'),
    defineFileRoute('downloadOpdsCover', 'cover'),
];

import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { getIssue, loadIssueDetail } from '../issues/issueQueries.js';
import { issueSchema } from '../issues/issueSchemas.js';
import { resendIssueBodySchema } from './deliverySchemas.js';
import { resendIssue } from './resendIssue.js';

export const deliveryRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'resendIssue',
            summary: 'Send a built issue again; a delivery that waits for a retry is attempted now',
            method: 'post',
            path: '/issues/{id}/deliveries',
            access: 'user',
            requiresSubscription: true,
            params: idParamsSchema,
            body: resendIssueBodySchema,
            response: issueSchema,
        },
        async ({ context, userId, params, body }) => {
            const issue = await getIssue(context.database, userId, params.id);
            await resendIssue(context, issue, body.targets);
            return loadIssueDetail(context.database, issue);
        },
    ),
];

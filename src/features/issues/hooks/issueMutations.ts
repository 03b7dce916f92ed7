import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import { shareRemoteFile } from '@/api/fileRequests';
import type { DeliveryTarget, DeviceKind, Issue, ReturnedItems } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';
import {
    invalidateIssueOutcomes,
    prefetchIssueHistory,
} from '@/features/issues/hooks/issueHistoryQueries';
import { waitForQueueSync } from '@/features/issues/queueSync';
import { useServices } from '@/services/ServicesProvider';

const MIME_TYPE_BY_FORMAT = { epub: 'application/epub+zip', pdf: 'application/pdf' };

export type IssueFormat = keyof typeof MIME_TYPE_BY_FORMAT;

interface ResendRequest {
    issueId: string;
    target: DeviceKind;
}

interface ShareRequest {
    issueId: string;
    format: IssueFormat;
    fileName: string;
}

/** Builds an issue from the queue. The caller shows the error. */
export function useCreateIssueMutation(): UseMutationResult<Issue, Error, DeliveryTarget[]> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: async (targets) => {
            await waitForQueueSync();
            return unwrapResponse(getApi().POST('/issues', { body: { targets } }));
        },
        meta: { isErrorHandled: true },
        onSuccess: () => prefetchIssueHistory(queryClient),
        // After a refusal, too: it means that the cached queue or device list is outdated.
        onSettled: () => invalidateIssueOutcomes(queryClient),
    });
}

export function useResendIssueMutation(): UseMutationResult<Issue, Error, ResendRequest> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: ({ issueId, target }) =>
            unwrapResponse(
                getApi().POST('/issues/{id}/deliveries', {
                    params: { path: { id: issueId } },
                    body: { targets: [target] },
                }),
            ),
        onSettled: async () => {
            await queryClient.invalidateQueries({ queryKey: queryKeys.issues.history });
            invalidateIssueOutcomes(queryClient);
        },
    });
}

export function useReturnItemsMutation(): UseMutationResult<ReturnedItems, Error, Issue> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: ({ id }) =>
            unwrapResponse(
                getApi().POST('/issues/{id}/return-items', { params: { path: { id } } }),
            ),
        onSuccess: () => invalidateIssueOutcomes(queryClient),
    });
}

export function useShareIssueMutation(): UseMutationResult<void, Error, ShareRequest> {
    const services = useServices();

    return useMutation({
        mutationFn: ({ issueId, format, fileName }) =>
            shareRemoteFile(services, `/issues/${issueId}/${format}`, {
                fileName,
                mimeType: MIME_TYPE_BY_FORMAT[format],
            }),
    });
}

import {
    queryOptions,
    useMutation,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';

import { getApi, unwrapResponse } from '@/api/client';
import type { AssistantTokenList, CreatedAssistantToken } from '@/api/generated/schema';
import { queryKeys } from '@/api/queryKeys';

const tokensQueryOptions = queryOptions({
    queryKey: queryKeys.assistantTokens,
    queryFn: ({ signal }) => unwrapResponse(getApi().GET('/assistant-tokens', { signal })),
});

export function useAssistantTokensQuery(): UseQueryResult<AssistantTokenList> {
    return useQuery(tokensQueryOptions);
}

export function useCreateTokenMutation(): UseMutationResult<CreatedAssistantToken, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (name) =>
            unwrapResponse(getApi().POST('/assistant-tokens', { body: { name } })),
        onSuccess: () => void queryClient.invalidateQueries(tokensQueryOptions),
        // The result holds the secret, which must not outlive the screen that shows it.
        gcTime: 0,
        meta: { isErrorHandled: true },
    });
}

export function useRevokeTokenMutation(): UseMutationResult<unknown, Error, string> {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (id) =>
            unwrapResponse(getApi().DELETE('/assistant-tokens/{id}', { params: { path: { id } } })),
        onSuccess: (_response, revokedId) => {
            queryClient.setQueryData(
                tokensQueryOptions.queryKey,
                (list) =>
                    list && { ...list, tokens: list.tokens.filter(({ id }) => id !== revokedId) },
            );
        },
        // The token may have been revoked on another phone.
        onError: () => void queryClient.invalidateQueries(tokensQueryOptions),
    });
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { invalidateIssueOutcomes } from '@/features/issues/hooks/issueHistoryQueries';
import { usePushRegistration } from '@/features/push/hooks/pushQueries';
import { invalidateSchedule } from '@/features/schedule/hooks/scheduleQueries';
import { navigationRef } from '@/navigation/navigationRef';
import { useServices } from '@/services/ServicesProvider';

const ROUTE_NAME_BY_KIND = { issue: 'IssueHistory', schedule: 'Schedule' } as const;

/** Must be rendered after the navigator: at cold start it navigates as soon as it has mounted. */
export function PushListener(): null {
    const { push } = useServices();
    const queryClient = useQueryClient();

    usePushRegistration();

    useEffect(
        () =>
            push.onMessage(({ kind, isPressed }) => {
                void queryClient.invalidateQueries({ queryKey: queryKeys.issues.history });
                void invalidateSchedule(queryClient);
                invalidateIssueOutcomes(queryClient);
                if (isPressed) {
                    navigationRef.navigate(ROUTE_NAME_BY_KIND[kind], undefined, { pop: true });
                }
            }),
        [push, queryClient],
    );

    return null;
}

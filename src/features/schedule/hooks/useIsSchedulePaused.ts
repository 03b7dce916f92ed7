import { useAccountQuery } from '@/features/account/hooks/accountQueries';
import { useScheduleQuery } from '@/features/schedule/hooks/scheduleQueries';

/** Returns true if the schedule is on but the server skips its runs for lack of a subscription. */
export function useIsSchedulePaused(): boolean {
    const { data: schedule } = useScheduleQuery();
    const { data: account } = useAccountQuery();

    return schedule?.enabled === true && account?.subscription.isEntitled === false;
}

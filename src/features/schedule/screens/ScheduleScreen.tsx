import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/generated/schema';
import { OnlineButton } from '@/components/OnlineButton';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/states/QueryState';
import { showToast } from '@/components/toast/showToast';
import { useSubscriptionGate } from '@/features/billing/hooks/useSubscriptionGate';
import { PushPrompt } from '@/features/push/components/PushPrompt';
import { DiscardChangesGuard } from '@/features/schedule/components/DiscardChangesGuard';
import { FolderSection } from '@/features/schedule/components/FolderSection';
import { LengthSection } from '@/features/schedule/components/LengthSection';
import type { ScheduleSectionProps } from '@/features/schedule/components/scheduleSectionProps';
import { StatusSection } from '@/features/schedule/components/StatusSection';
import { WhenSection } from '@/features/schedule/components/WhenSection';
import {
    useSaveScheduleMutation,
    useScheduleQuery,
} from '@/features/schedule/hooks/scheduleQueries';
import {
    createDraft,
    hasChanges,
    isWeekdayMissing,
    type ScheduleDraft,
} from '@/features/schedule/scheduleDraft';
import { formatRunTime } from '@/features/schedule/scheduleText';

export function ScheduleScreen(): ReactElement {
    const { t } = useTranslation('schedule');
    const requireSubscription = useSubscriptionGate();
    const scheduleQuery = useScheduleQuery();
    const saveMutation = useSaveScheduleMutation();
    // Only the edited fields are state, so that a refetch still updates the others.
    const [edits, setEdits] = useState<Partial<ScheduleDraft>>({});
    const schedule = scheduleQuery.data;

    function confirmSave(savedSchedule: Schedule): void {
        const { enabled, nextRunAt, timezone } = savedSchedule;
        // Edits made while the request was in flight are not saved yet.
        setEdits((latestEdits) => (latestEdits === edits ? {} : latestEdits));
        const message = nextRunAt
            ? t('schedule.savedOn', { runTime: formatRunTime(nextRunAt, timezone) })
            : t('schedule.savedOff');
        // A user who has not touched the switch may have overlooked it.
        const isSwitchOverlooked = !enabled && edits.enabled === undefined;
        const enableAction = {
            label: t('schedule.turnOn'),
            onPress: () => submitDraft(createDraft(savedSchedule, { enabled: true })),
        };
        showToast({
            message,
            tone: 'success',
            action: isSwitchOverlooked ? enableAction : undefined,
        });
    }

    function submitDraft(draft: ScheduleDraft): void {
        const saveDraft = (): void => saveMutation.mutate(draft, { onSuccess: confirmSave });

        if (isWeekdayMissing(draft)) {
            showToast({ message: t('when.weekdayRequired'), tone: 'error' });
        } else if (draft.enabled) {
            requireSubscription(saveDraft);
        } else {
            saveDraft();
        }
    }

    function renderForm(savedSchedule: Schedule): ReactElement {
        const sectionProps: ScheduleSectionProps = {
            savedSchedule,
            draft: createDraft(savedSchedule, edits),
            onEdit: (newEdits) => setEdits((latestEdits) => ({ ...latestEdits, ...newEdits })),
        };

        return (
            <ScrollBody onRefresh={scheduleQuery.refetch}>
                <StatusSection {...sectionProps} />
                {saveMutation.data?.enabled && <PushPrompt location="schedule" />}
                <WhenSection {...sectionProps} />
                <LengthSection {...sectionProps} />
                <FolderSection {...sectionProps} />
            </ScrollBody>
        );
    }

    return (
        <StackScreen
            title={t('schedule.title')}
            footer={
                schedule && (
                    <OnlineButton
                        label={t('schedule.save')}
                        isLoading={saveMutation.isPending}
                        onPress={() => submitDraft(createDraft(schedule, edits))}
                    />
                )
            }
        >
            <QueryState query={scheduleQuery}>{renderForm}</QueryState>
            <DiscardChangesGuard
                hasChanges={schedule !== undefined && hasChanges(schedule, edits)}
            />
        </StackScreen>
    );
}

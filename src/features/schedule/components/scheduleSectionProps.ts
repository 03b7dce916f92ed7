import type { Schedule } from '@/api/generated/schema';
import type { ScheduleDraft } from '@/features/schedule/scheduleDraft';

/** The props of each section of the Schedule screen. */
export interface ScheduleSectionProps {
    savedSchedule: Schedule;
    draft: ScheduleDraft;
    onEdit: (edits: Partial<ScheduleDraft>) => void;
}

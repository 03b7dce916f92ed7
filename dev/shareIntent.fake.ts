import type { ShareIntent } from '@/services/shareIntent/shareIntent';

export function createFakeShareIntent(): ShareIntent {
    return {};
}

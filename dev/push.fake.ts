import type { Push } from '@/services/push/push';

export function createFakePush(): Push {
    return {};
}

import type { Push } from '@/services/push/push';

export const nativePush: Push = {};

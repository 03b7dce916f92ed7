import type { ShareIntent } from '@/services/shareIntent/shareIntent';

export const nativeShareIntent: ShareIntent = {};

import BookOpenText from 'lucide-react-native/icons/book-open-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { Device, DeviceKind } from '@/api/generated/schema';
import { i18n } from '@/i18n/i18n';

const t = i18n.getFixedT(null, 'devices');

export const DEVICE_KINDS: DeviceKind[] = ['mailin', 'tablet'];
export const DEVICE_ICONS = { mailin: BookOpenText, tablet: NotebookPen };

/** Returns what is wrong with the device's link, or else how issues reach it. */
export function getDeviceSubtitle({ kind, status, address }: Device): string {
    if (status === 'error') return t(`kinds.${kind}.error`);
    return address ?? t(`kinds.${kind}.description`);
}

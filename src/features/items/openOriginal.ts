import { shareRemoteFile } from '@/api/fileRequests';
import type { Item } from '@/api/generated/schema';
import { getErrorMessage } from '@/api/getErrorMessage';
import { showToast } from '@/components/toast/showToast';
import { FILE_TYPES } from '@/features/items/fileFormats';
import { openUrl } from '@/navigation/openUrl';
import type { Services } from '@/services/services';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

export function hasOriginal(item: Item): boolean {
    return item.url !== null || item.fileFormat !== null;
}

/** Opens the item's page in the browser, or offers its uploaded file to other apps. */
export async function openOriginal(services: Services, item: Item): Promise<void> {
    try {
        if (item.url) {
            await openUrl(item.url);
        } else if (item.fileFormat) {
            const { extension, mimeType } = FILE_TYPES[item.fileFormat];
            const fileName = [...item.title].slice(0, MAX_FILE_NAME_LENGTH).join('') + extension;
            await shareRemoteFile(services, `/items/${item.id}/original`, { fileName, mimeType });
        }
    } catch (error) {
        showToast({ message: getErrorMessage(error), tone: 'error' });
    }
}

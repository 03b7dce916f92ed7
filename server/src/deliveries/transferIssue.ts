import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Device } from '../devices/deviceTables.js';
import { mailEpub } from '../devices/mailEpub.js';
import { decryptLinkToken } from '../devices/tabletLink.js';
import { getIssueFilePath, requireFileNames } from '../issues/issueFiles.js';
import type { Issue } from '../issues/issueTables.js';
import type { ServerContext } from '../serverContext.js';
import { updateDelivery } from './deliveryQueries.js';
import type { Delivery } from './deliveryTables.js';

/** Sends the EPUB parts to a mail-in device, or the PDF to a tablet, except those already sent. */
export async function transferIssue(
    context: ServerContext,
    { issue, delivery, device }: { issue: Issue; delivery: Delivery; device: Device },
): Promise<void> {
    const { config, database, tabletClient } = context;
    const { epubParts, pdf } = requireFileNames(issue);
    const fileNames = device.kind === 'mailin' ? epubParts : [pdf];

    for (const [index, fileName] of fileNames.entries()) {
        if (index < delivery.sentPartCount) continue;
        const filePath = getIssueFilePath(config, issue, fileName);
        if (device.kind === 'mailin') {
            const messageKey = `${delivery.id}.${index}`;
            await mailEpub(context, device, { messageKey, fileName, source: { path: filePath } });
        } else {
            await tabletClient.uploadPdf(await decryptLinkToken(config, device), {
                title: path.parse(fileName).name,
                bytes: await readFile(filePath),
            });
        }
        await updateDelivery(database, delivery.id, { sentPartCount: index + 1 });
    }
}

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

interface Transfer {
    issue: Issue;
    delivery: Delivery;
    device: Device;
}

async function mailUnsentParts(
    context: ServerContext,
    { issue, delivery, device }: Transfer,
): Promise<void> {
    for (const [index, fileName] of requireFileNames(issue).epubParts.entries()) {
        if (index < delivery.sentPartCount) continue;
        const bytes = await readFile(getIssueFilePath(context.config, issue, fileName));
        await mailEpub(context, device, { fileName, bytes });
        await updateDelivery(context.database, delivery.id, { sentPartCount: index + 1 });
    }
}

async function uploadToTablet(
    { config, tabletClient }: ServerContext,
    { issue, device }: Transfer,
): Promise<void> {
    const fileName = requireFileNames(issue).pdf;
    await tabletClient.uploadPdf(await decryptLinkToken(config, device), {
        title: path.parse(fileName).name,
        bytes: await readFile(getIssueFilePath(config, issue, fileName)),
    });
}

/** Sends the EPUB to a mail-in device, or the PDF to a tablet. */
export function transferIssue(context: ServerContext, transfer: Transfer): Promise<void> {
    return transfer.device.kind === 'mailin'
        ? mailUnsentParts(context, transfer)
        : uploadToTablet(context, transfer);
}

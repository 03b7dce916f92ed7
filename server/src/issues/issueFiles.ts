import path from 'node:path';
import type { Response } from 'express';
import type { ServerConfig } from '../config/serverConfig.js';
import { ApiError } from '../http/apiError.js';
import { sendDataFile } from '../http/sendDataFile.js';
import { getUserDirectory } from '../storage/dataFiles.js';
import type { Issue, IssueFileNames } from './issueTables.js';

export const MEDIA_TYPE_BY_FILE_KIND = {
    epub: 'application/epub+zip',
    pdf: 'application/pdf',
    cover: 'image/jpeg',
} as const;

export type IssueFileKind = keyof typeof MEDIA_TYPE_BY_FILE_KIND;

export function getIssueDirectory(config: ServerConfig, issue: Issue): string {
    return path.join(getUserDirectory(config, issue.userId), 'issues', issue.id);
}

export function getIssueFilePath(config: ServerConfig, issue: Issue, fileName: string): string {
    return path.join(getIssueDirectory(config, issue), fileName);
}

export function requireFileNames({ id, status, fileNames }: Issue): IssueFileNames {
    if (!fileNames) throw new ApiError('issue_not_ready', `Issue id=${id} has status=${status}`);
    return fileNames;
}

export function sendIssueFile(
    config: ServerConfig,
    response: Response,
    issue: Issue,
    kind: IssueFileKind,
): Promise<void> {
    const fileName = requireFileNames(issue)[kind];
    return sendDataFile(response, getIssueFilePath(config, issue, fileName), fileName);
}

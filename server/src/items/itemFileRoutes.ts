import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/apiError.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { sendDataFile } from '../http/sendDataFile.js';
import { getOriginalFilePath, MAX_ITEM_FILE_MEGABYTES } from './itemFiles.js';
import { getItem } from './itemQueries.js';
import { itemSchema } from './itemSchemas.js';
import { saveFile } from './saveFile.js';

export const itemFileRoutes: Route[] = [
    defineRoute(
        {
            operationId: 'uploadFile',
            summary: 'Save a PDF, DOCX or plain-text file',
            method: 'post',
            path: '/items/files',
            access: 'user',
            maxUploadMegabytes: MAX_ITEM_FILE_MEGABYTES,
            response: itemSchema,
            successStatuses: [201],
        },
        async ({ context, userId, file }) =>
            saveFile(context, userId, file.name, await readFile(file.path)),
    ),
    defineRoute(
        {
            operationId: 'downloadOriginalFile',
            summary: 'Download the file that an item was uploaded from',
            method: 'get',
            path: '/items/{id}/original',
            access: 'user',
            params: idParamsSchema,
            responseMediaType: 'application/octet-stream',
        },
        async ({ context, userId, params, response }) => {
            const item = await getItem(context.database, userId, params.id);
            if (!item.fileFormat) {
                throw new ApiError('not_found', `No uploaded file for itemId=${item.id}`);
            }
            const filePath = getOriginalFilePath(context.config, item);
            await sendDataFile(response, filePath, `${item.title}${path.extname(filePath)}`);
        },
    ),
];

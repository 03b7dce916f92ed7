import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { IMPORT_FAILURE_REASONS, IMPORT_FORMATS } from './importEntries.js';
import { importStatusEnum } from './importTables.js';

const importFailureSchema = z
    .object({
        reason: z.enum(IMPORT_FAILURE_REASONS).meta({ id: 'ImportFailureReason' }),
        title: z.string().nullable(),
        url: z.string().nullable(),
    })
    .meta({ id: 'ImportFailure' });

export const importSchema = z
    .object({
        id: z.uuid(),
        fileName: z.string(),
        format: z.enum(IMPORT_FORMATS).meta({ id: 'ImportFormat' }),
        status: z.enum(importStatusEnum.enumValues),
        totalCount: z.int().nullable().describe('Null until the whole file has been read'),
        addedCount: z.int(),
        skippedCount: z.int().describe('Feeds already followed and articles already saved'),
        failedCount: z.int(),
        failures: z.array(importFailureSchema).describe('The first 200'),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'Import' });

export const importListSchema = z
    .object({ imports: z.array(importSchema) })
    .meta({ id: 'ImportList' });

import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { scheduleResultEnum } from './scheduleTables.js';

const MAX_FOLDER_COUNT = 5000;

const settingsFields = {
    weekdays: z.array(z.int().min(0).max(6)).max(7).describe('0 is Sunday'),
    time: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm')
        .describe("HH:mm in the user's time zone"),
    maxMinutes: z.int().min(10).max(240),
    folderIds: z.array(z.uuid()).max(MAX_FOLDER_COUNT),
    includeUnfiled: z
        .boolean()
        .default(true)
        .describe('Also select saved links, files and sources outside any folder'),
    enabled: z.boolean(),
};

export const scheduleSettingsSchema = z
    .object(settingsFields)
    .refine(({ enabled, weekdays }) => !enabled || weekdays.length > 0, {
        path: ['weekdays'],
        error: 'must not be empty when enabled is true',
    })
    .meta({ id: 'ScheduleSettings' });

export type ScheduleSettings = z.output<typeof scheduleSettingsSchema>;

const scheduleRunSchema = z
    .object({
        ranAt: dateTimeSchema,
        result: z.enum(scheduleResultEnum.enumValues).meta({ id: 'ScheduleResult' }),
        issue: z.object({ id: z.uuid(), number: z.int() }).nullable(),
    })
    .meta({ id: 'ScheduleRun' });

export const scheduleSchema = z
    .object({
        ...settingsFields,
        timezone: z.string(),
        nextRunAt: dateTimeSchema.nullable().describe('Null while the schedule is off'),
        lastRun: scheduleRunSchema.nullable(),
    })
    .meta({ id: 'Schedule' });

export type ScheduleDetail = z.output<typeof scheduleSchema>;

import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { DEVICE_NAMES, deviceKindEnum, deviceStatusEnum } from './deviceTables.js';

export const deviceKindSchema = z.enum(deviceKindEnum.enumValues).meta({ id: 'DeviceKind' });

export const deviceSchema = z
    .object({
        id: z.uuid(),
        kind: deviceKindSchema,
        name: z.enum(DEVICE_NAMES).meta({ id: 'DeviceName' }),
        address: z.string().nullable().describe('Set for a mail-in device'),
        status: z
            .enum(deviceStatusEnum.enumValues)
            .describe('"error" once the tablet link was revoked or the relay rejected the address'),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'Device' });

export const deviceListSchema = z
    .object({ devices: z.array(deviceSchema) })
    .meta({ id: 'DeviceList' });

export const linkDeviceBodySchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('mailin'), address: z.string() }),
    z.object({ kind: z.literal('tablet'), code: z.string().describe('The one-time pairing code') }),
]);

export type LinkDeviceRequest = z.output<typeof linkDeviceBodySchema>;

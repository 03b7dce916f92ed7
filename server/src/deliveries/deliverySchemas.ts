import { z } from 'zod';
import { deviceKindSchema } from '../devices/deviceSchemas.js';
import { dateTimeSchema } from '../http/commonSchemas.js';
import {
    DELIVERY_FAILURE_CAUSES,
    deliveryStatusEnum,
    deliveryTargetEnum,
} from './deliveryTables.js';

export const deliveryTargetSchema = z
    .enum(deliveryTargetEnum.enumValues)
    .meta({ id: 'DeliveryTarget' });

export const deliverySchema = z
    .object({
        id: z.uuid(),
        target: deliveryTargetSchema,
        targetName: z.string().describe('The display name of the device at the time of sending'),
        status: z.enum(deliveryStatusEnum.enumValues),
        error: z
            .enum(DELIVERY_FAILURE_CAUSES)
            .meta({ id: 'DeliveryFailureCause' })
            .nullable()
            .describe('Why the latest attempt failed; also set while a retry is pending'),
        attempts: z.int(),
        nextAttemptAt: dateTimeSchema.nullable().describe('Set while waiting for a retry'),
        sentAt: dateTimeSchema.nullable(),
    })
    .meta({ id: 'Delivery' });

export const resendIssueBodySchema = z.strictObject({
    targets: z.array(deviceKindSchema).min(1).optional().describe('Default: all devices'),
});

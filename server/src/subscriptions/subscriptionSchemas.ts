import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { planEnum, subscriptionStatusEnum } from './subscriptionTables.js';

export const subscriptionSchema = z
    .object({
        plan: z.enum(planEnum.enumValues),
        status: z.enum(subscriptionStatusEnum.enumValues),
        isEntitled: z.boolean().describe('Whether the paid features are available'),
        trialEndsAt: dateTimeSchema.nullable(),
        periodEndsAt: dateTimeSchema.nullable(),
    })
    .meta({ id: 'Subscription' });

export type Subscription = z.infer<typeof subscriptionSchema>;

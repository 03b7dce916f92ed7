import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';
import { billingPeriodEnum, storeEnum } from './subscriptionTables.js';

/** An App Store transaction embeds three certificates. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const storeSchema = z.enum(storeEnum.enumValues).meta({ id: 'Store' });
const billingPeriodSchema = z.enum(billingPeriodEnum.enumValues).meta({ id: 'BillingPeriod' });

export const subscriptionSchema = z
    .object({
        plan: z.enum(['none', 'trial', 'monthly', 'annual', 'complimentary']),
        status: z.enum(['active', 'trial', 'expired', 'grace']),
        isEntitled: z.boolean().describe('Whether the paid features are available'),
        store: storeSchema.nullable(),
        billingPeriod: billingPeriodSchema.nullable().describe('Set during a trial too'),
        willRenew: z.boolean(),
        isSuspended: z
            .boolean()
            .describe('The store has paused the subscription or awaits a payment for it'),
        isTrialEligible: z.boolean(),
        trialEndsAt: dateTimeSchema.nullable(),
        periodEndsAt: dateTimeSchema
            .nullable()
            .describe('The end of the trial, the paid period or the grace period'),
        accessStartsAt: dateTimeSchema
            .nullable()
            .describe('Set during a second store trial, which grants nothing until it is paid'),
    })
    .meta({ id: 'Subscription' });

export type Subscription = z.infer<typeof subscriptionSchema>;

export const submitPurchaseBodySchema = z.object({
    store: storeSchema,
    purchaseToken: z
        .string()
        .max(MAX_PURCHASE_TOKEN_LENGTH)
        .regex(/^[!-~]+$/, 'must be printable ASCII')
        .describe('A signed App Store transaction or a Google Play purchase token'),
});

export const appStoreNotificationBodySchema = z.object({ signedPayload: z.string() });

import { z } from 'zod';
import { createNameSchema, dateTimeSchema } from '../http/commonSchemas.js';

const MAX_NAME_LENGTH = 40;

export const createTokenBodySchema = z.object({ name: createNameSchema(MAX_NAME_LENGTH) });

const assistantTokenSchema = z
    .object({
        id: z.uuid(),
        name: z.string(),
        lastUsedAt: dateTimeSchema.nullable(),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'AssistantToken' });

export const createdTokenSchema = assistantTokenSchema
    .extend({ token: z.string().describe('The secret, which no later response repeats') })
    .meta({ id: 'CreatedAssistantToken' });

export const tokenListSchema = z
    .object({
        tokens: z.array(assistantTokenSchema),
        serverUrl: z.string().describe('The base URL of the REST API'),
        mcpUrl: z.string(),
    })
    .meta({ id: 'AssistantTokenList' });

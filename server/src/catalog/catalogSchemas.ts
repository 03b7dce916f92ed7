import { z } from 'zod';
import { dateTimeSchema } from '../http/commonSchemas.js';

const catalogUrlSchema = z.string().describe('The OPDS address to enter on the e-reader');

const catalogCredentialSchema = z
    .object({
        username: z.string(),
        lastUsedAt: dateTimeSchema.nullable(),
        createdAt: dateTimeSchema,
    })
    .meta({ id: 'CatalogCredential' });

export const catalogSchema = z
    .object({ url: catalogUrlSchema, credential: catalogCredentialSchema.nullable() })
    .meta({ id: 'Catalog' });

export const catalogLoginSchema = z
    .object({
        url: catalogUrlSchema,
        username: z.string(),
        password: z.string().describe('Shown only once. Case, spaces and hyphens are ignored'),
    })
    .meta({ id: 'CatalogLogin' });

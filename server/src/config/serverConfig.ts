import path from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import {
    baseUrlSchema,
    createListSchema,
    parseEnvironment,
    type Environment,
} from './environment.js';

const ENCRYPTION_KEY_BYTES = 32;
const MAX_MESSAGE_MEGABYTES = 45;
const EXPRESS_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const portSchema = z.coerce.number().int().min(0).max(65_535);
const cidrSchema = z
    .string()
    .refine((cidr) => ipaddr.isValidCIDR(cidr), 'must be a comma-separated list of CIDR ranges');
const proxySchema = z
    .string()
    .refine(
        (proxy) =>
            EXPRESS_RANGE_NAMES.includes(proxy) ||
            ipaddr.isValid(proxy) ||
            ipaddr.isValidCIDR(proxy),
        'must be a comma-separated list of IP addresses or CIDR ranges',
    );

export const databaseVariablesSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const serverConfigSchema = databaseVariablesSchema
    .extend({
        HOST: z.string().default('127.0.0.1'),
        PORT: portSchema.default(4000),
        INBOUND_SMTP_PORT: portSchema.default(2525),
        INBOUND_SMTP_CERTIFICATE_FILE: z.string().optional(),
        INBOUND_SMTP_KEY_FILE: z.string().optional(),
        PUBLIC_URL: baseUrlSchema,
        MAIL_DOMAIN: z.hostname().toLowerCase(),
        SMTP_URL: z.url({
            protocol: /^smtps?$/,
            error: 'must be set to an smtp:// or smtps:// URL',
        }),
        SMTP_MAX_MESSAGE_MEGABYTES: z.coerce
            .number()
            .positive()
            .max(MAX_MESSAGE_MEGABYTES)
            .default(MAX_MESSAGE_MEGABYTES),
        DATA_DIRECTORY: z.string(),
        ENCRYPTION_KEY: z
            .base64()
            .transform((key) => Buffer.from(key, 'base64'))
            .refine(
                (key) => key.length === ENCRYPTION_KEY_BYTES,
                `must be ${ENCRYPTION_KEY_BYTES} bytes in base64`,
            ),
        FETCH_ALLOWED_CIDRS: createListSchema(cidrSchema).default([]),
        TRUSTED_PROXIES: createListSchema(proxySchema).default(['loopback']),
    })
    .transform((variables) => ({
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        inboundSmtpPort: variables.INBOUND_SMTP_PORT,
        inboundSmtpCertificateFile: variables.INBOUND_SMTP_CERTIFICATE_FILE,
        inboundSmtpKeyFile: variables.INBOUND_SMTP_KEY_FILE,
        publicUrl: variables.PUBLIC_URL,
        mailDomain: variables.MAIL_DOMAIN,
        smtpUrl: variables.SMTP_URL,
        maxOutboundMessageBytes: variables.SMTP_MAX_MESSAGE_MEGABYTES * 1_000_000,
        dataDirectory: path.resolve(variables.DATA_DIRECTORY),
        encryptionKey: variables.ENCRYPTION_KEY,
        fetchAllowedCidrs: variables.FETCH_ALLOWED_CIDRS,
        trustedProxies: variables.TRUSTED_PROXIES,
    }));

export type ServerConfig = z.output<typeof serverConfigSchema>;

export function readServerConfig(environment: Environment): ServerConfig {
    return parseEnvironment(serverConfigSchema, environment);
}

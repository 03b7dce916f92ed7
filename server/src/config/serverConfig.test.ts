import { describe, expect, it } from 'vitest';
import { readServerConfig } from './serverConfig.js';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://inkfold@localhost/inkfold',
    PUBLIC_URL: 'https://api.example.org',
    MAIL_DOMAIN: 'in.example.org',
    SMTP_URL: 'smtp://127.0.0.1:2526',
    DATA_DIRECTORY: '/var/lib/inkfold',
    ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
};

describe('readServerConfig', () => {
    it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
        expect(() => readServerConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(
            `${name}: must be set`,
        );
    });

    it.each([
        ['ENCRYPTION_KEY', 'c2hvcnQ='],
        ['FETCH_ALLOWED_CIDRS', '10.0.0.0'],
        ['PORT', 'http'],
        ['PUBLIC_URL', 'api.example.org'],
        ['TRUSTED_PROXIES', 'proxy.internal'],
    ])('names %s when its value is %s', (name, value) => {
        expect(() => readServerConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
    });

    it('reads a list of proxy names, addresses and ranges', () => {
        const config = readServerConfig({
            ...REQUIRED_VARIABLES,
            TRUSTED_PROXIES: 'loopback, 10.0.0.1,fd00::/8',
        });

        expect(config.trustedProxies).toEqual(['loopback', '10.0.0.1', 'fd00::/8']);
    });

    it('removes the trailing slash of a base URL', () => {
        const config = readServerConfig({
            ...REQUIRED_VARIABLES,
            PUBLIC_URL: 'https://example.org/api/',
        });

        expect(config.publicUrl).toBe('https://example.org/api');
    });

    it('allows no non-public range by default', () => {
        expect(readServerConfig(REQUIRED_VARIABLES).fetchAllowedCidrs).toEqual([]);
    });
});

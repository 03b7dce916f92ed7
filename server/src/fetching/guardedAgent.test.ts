import { describe, expect, it } from 'vitest';
import { isAddressAllowed } from './guardedAgent.js';

describe('isAddressAllowed', () => {
    it.each(['93.184.216.34', '2606:2800:220:1::1'])('accepts the public address %s', (address) => {
        expect(isAddressAllowed(address, [])).toBe(true);
    });

    it.each([
        '0.0.0.0',
        '10.1.2.3',
        '100.64.0.1',
        '169.254.1.1',
        '192.168.0.1',
        '::1',
        '::7f00:1',
        'fd00::1',
        '::ffff:10.0.0.1',
        '64:ff9b::a00:1',
        '2002:a00:1::',
    ])('refuses the non-public address %s', (address) => {
        expect(isAddressAllowed(address, [])).toBe(false);
    });

    it('accepts a non-public address within allowedCidrs', () => {
        expect(isAddressAllowed('10.1.2.3', ['::1/128', '10.1.0.0/16'])).toBe(true);
    });
});

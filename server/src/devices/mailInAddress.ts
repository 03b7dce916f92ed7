import { emailSchema } from '../auth/authSchemas.js';
import { ApiError } from '../http/apiError.js';
import type { Device } from './deviceTables.js';

const KINDLE_DOMAINS = ['kindle.com', 'kindle.cn'];
const POCKETBOOK_DOMAIN = 'pbsync.com';

function isOnDomain(address: string, domain: string): boolean {
    return address.endsWith(`@${domain}`) || address.endsWith(`.${domain}`);
}

function getDeviceName(address: string): Device['name'] {
    if (KINDLE_DOMAINS.some((domain) => isOnDomain(address, domain))) return 'Kindle';
    return isOnDomain(address, POCKETBOOK_DOMAIN) ? 'PocketBook' : 'E-reader';
}

/** Returns the normalized address and the display name of the device that it belongs to. */
export function parseMailInAddress(
    typedAddress: string,
    mailDomain: string,
): Pick<Device, 'address' | 'name'> {
    const { data: address } = emailSchema.safeParse(typedAddress);
    if (!address) throw new ApiError('invalid_device_address', 'address is not an e-mail address');
    // An issue mailed to a forwarding address would arrive in an inbox as a newsletter.
    if (isOnDomain(address, mailDomain)) {
        throw new ApiError(
            'invalid_device_address',
            `address must be the e-reader's own, not one on mailDomain=${mailDomain}`,
        );
    }
    return { address, name: getDeviceName(address) };
}

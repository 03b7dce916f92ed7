import dns from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { FetchError } from './fetchError.js';

const GLOBAL_IPV6_CIDR = '2000::/3';
/** The cookies and security policies of some sites exceed Node's default of 16 KB. */
const MAX_HEADER_BYTES = 128 * 1024;

function isInRange(address: ipaddr.IPv4 | ipaddr.IPv6, cidr: string): boolean {
    const [network, prefixLength] = ipaddr.parseCIDR(cidr);
    return address.kind() === network.kind() && address.match(network, prefixLength);
}

/** Whether `ipAddress` is public or within one of `allowedCidrs`. */
export function isAddressAllowed(ipAddress: string, allowedCidrs: string[]): boolean {
    const address = ipaddr.process(ipAddress);
    const isPublic =
        address.range() === 'unicast' &&
        (address.kind() === 'ipv4' || isInRange(address, GLOBAL_IPV6_CIDR));
    return isPublic || allowedCidrs.some((cidr) => isInRange(address, cidr));
}

function createRefusal(hostname: string): FetchError {
    return new FetchError('private_address', `No public address for hostname=${hostname}`);
}

/** Checks the address of each connection, so neither a redirect nor DNS rebinding avoids it. */
export function createGuardedAgent(allowedCidrs: string[]): Agent {
    const lookUpAllowedAddresses: LookupFunction = (hostname, options, callback) => {
        dns.lookup(hostname, { ...options, all: true }, (error, addresses) => {
            if (error) return callback(error, []);
            const allowedAddresses = addresses.filter(({ address }) =>
                isAddressAllowed(address, allowedCidrs),
            );
            callback(
                allowedAddresses.length === 0 ? createRefusal(hostname) : null,
                allowedAddresses,
            );
        });
    };
    const openSocket = buildConnector({ lookup: lookUpAllowedAddresses, autoSelectFamily: true });

    return new Agent({
        maxHeaderSize: MAX_HEADER_BYTES,
        connect: (options, callback) => {
            // Node performs no lookup for an IP literal.
            if (isIP(options.hostname) && !isAddressAllowed(options.hostname, allowedCidrs)) {
                return callback(createRefusal(options.hostname), null);
            }
            openSocket(options, callback);
        },
    });
}

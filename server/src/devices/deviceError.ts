export const DEVICE_FAILURE_CAUSES = [
    'link_revoked',
    'tablet_unavailable',
    'address_rejected',
    'mail_unavailable',
    'too_large',
] as const;

export type DeviceFailureCause = (typeof DEVICE_FAILURE_CAUSES)[number];

/** A failure of the mail relay or the tablet's cloud service. */
export class DeviceError extends Error {
    constructor(
        readonly failureCause: DeviceFailureCause,
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

import type { ErrorMessages } from '@/i18n/errorMessages';

export const devicesErrors = {
    invalid_pairing_code: 'That code didn’t work. Get a new one and try again.',
    invalid_device_address: 'That doesn’t look like an e-reader’s address.',
    device_not_linked: 'That device is no longer linked.',
    tablet_unavailable: 'reMarkable isn’t answering. Please try again in a moment.',
} satisfies ErrorMessages;

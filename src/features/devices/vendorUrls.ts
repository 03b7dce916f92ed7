/** Amazon's "Manage Your Content and Devices" page. */
export const AMAZON_DEVICES_URL = 'https://www.amazon.com/mycd';

export const REMARKABLE_PAIRING_URL = 'https://my.remarkable.com/device/browser/connect';

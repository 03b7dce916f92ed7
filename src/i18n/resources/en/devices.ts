export const devices = {
    devices: { title: 'Devices' },
    linkMailIn: { title: 'Link your Kindle' },
    linkTablet: { title: 'Link your reMarkable' },
    linkCatalog: { title: 'Other e-readers' },
} as const;

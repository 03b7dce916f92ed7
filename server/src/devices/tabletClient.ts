export interface TabletDocument {
    title: string;
    bytes: Buffer<ArrayBuffer>;
}

/** The tablet's cloud service. Each function rejects with a `DeviceError`. */
export interface TabletClient {
    /** Exchanges a one-time code for a device token. Returns null if the code is refused. */
    pairDevice: (code: string) => Promise<string | null>;
    uploadPdf: (deviceToken: string, document: TabletDocument) => Promise<void>;
    unpairDevice: (deviceToken: string) => Promise<void>;
}

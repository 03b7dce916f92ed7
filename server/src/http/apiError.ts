/** The app chooses its text by the code, so each cause that a user can act on has its own. */
export const HTTP_STATUS_BY_ERROR_CODE = {
    invalid_request: 400,
    invalid_url: 400,
    invalid_code: 400,
    expired_code: 400,
    invalid_identity_token: 400,
    invalid_pairing_code: 400,
    invalid_device_address: 400,
    invalid_purchase: 400,
    unauthorized: 401,
    subscription_required: 402,
    forbidden: 403,
    not_found: 404,
    already_followed: 409,
    folder_name_taken: 409,
    purchase_owned_by_other_account: 409,
    queue_empty: 409,
    issue_not_ready: 409,
    device_not_linked: 409,
    request_too_large: 413,
    file_too_large: 413,
    feed_too_large: 413,
    too_many_feeds: 413,
    unsupported_file_type: 415,
    unsupported_import_format: 415,
    file_empty: 422,
    file_encrypted: 422,
    file_damaged: 422,
    file_scanned: 422,
    feed_not_found: 422,
    feed_unreachable: 422,
    rate_limited: 429,
    too_many_codes: 429,
    too_many_code_attempts: 429,
    daily_issue_limit_reached: 429,
    internal_error: 500,
    not_configured: 501,
    mail_unavailable: 502,
    tablet_unavailable: 502,
    provider_unavailable: 502,
    store_unavailable: 502,
    unsubscribe_failed: 502,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** An error that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly headers: Record<string, string> = {},
    ) {
        super(message);
    }
}

/** Returns the first row of a user-scoped query. Another user's row is reported as missing. */
export function requireRow<Row>(rows: Row[], resourceName: string, id: string): Row {
    const [row] = rows;
    if (row === undefined) throw new ApiError('not_found', `No ${resourceName} with id=${id}`);
    return row;
}

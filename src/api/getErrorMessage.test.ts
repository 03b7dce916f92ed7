import { ApiError, ConnectionError } from '@/api/errors';
import { getErrorMessage } from '@/api/getErrorMessage';
import { errors } from '@/i18n/resources/en/errors';

it.each([
    ['a known code', new ApiError(404, { code: 'not_found' }), errors.codes.not_found],
    ['an unknown code', new ApiError(400, { code: 'added_later' }), errors.general],
    ['a body that is not JSON', new ApiError(502, '<h1>Bad Gateway</h1>'), errors.general],
    ['a connection error', new ConnectionError('No response'), errors.connection],
    ['an exception', new TypeError('undefined is not a function'), errors.general],
])('maps %s to text for the user', (_description, error, expectedMessage) => {
    expect(getErrorMessage(error)).toBe(expectedMessage);
});

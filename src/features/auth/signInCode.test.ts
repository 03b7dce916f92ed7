import { findCode, normalizeCode } from '@/features/auth/signInCode';

it.each(['402913', ' 402 913\n', '402-913', '9 Jan 2027: 402913 works for 10 minutes'])(
    'extracts the code from text=%j',
    (text) => {
        expect(normalizeCode(text)).toBe('402913');
    },
);

it('keeps the digits of an incomplete code', () => {
    expect(normalizeCode('40.2')).toBe('402');
});

it('finds no code in a longer number', () => {
    expect(findCode('40291377')).toBeNull();
});

import { describe, expect, it } from 'vitest';
import { linearizeEquations } from './docxEquations.js';

function createStructure(name: string, textsByPart: Record<string, string>): string {
    const parts = Object.entries(textsByPart).map(
        ([part, text]) => `<m:${part}><m:r><m:t>${text}</m:t></m:r></m:${part}>`,
    );
    return `<m:oMath><m:${name}>${parts.join('')}</m:${name}></m:oMath>`;
}

describe('linearizeEquations', () => {
    it.each<[string, Record<string, string>, string]>([
        ['f', { num: 'a+b', den: '2' }, '(a+b)/2'],
        ['sSubSup', { e: 'x', sub: 'i', sup: '10' }, 'x_i^10'],
        ['rad', { deg: '', e: 'x' }, '√(x)'],
        ['nary', { sub: '0', sup: '1', e: 'x' }, '∫_0 ^1 x'],
        ['d', { e: 'a&lt;b' }, '(a&lt;b)'],
    ])('writes m:%s with %j as %s', (name, textsByPart, expectedText) => {
        expect(linearizeEquations(createStructure(name, textsByPart))).toBe(
            `<w:r><w:t xml:space="preserve">${expectedText}</w:t></w:r>`,
        );
    });
});

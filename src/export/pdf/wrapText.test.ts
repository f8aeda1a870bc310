import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { wrapText } from './wrapText';

const FONT = { fontSize: 10, isBold: false };

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('Haras du Bocq', 50, FONT)).toEqual(['Haras du', 'Bocq']);
  });

  it('breaks inside a word that is wider than a line', () => {
    expect(wrapText('WWWWWWW', 30, FONT)).toEqual(['WWW', 'WWW', 'W']);
  });

  it('fits fewer characters in bold', () => {
    expect(wrapText('WWW', 30, { ...FONT, isBold: true })).toEqual(['WW', 'W']);
  });

  it('keeps line breaks and drops blank lines', () => {
    expect(wrapText('a\n\n \nb', 100, FONT)).toEqual(['a', 'b']);
  });

  it('keeps surrogate pairs and combining marks whole', () => {
    expect(wrapText('🐴e\u0301🐴', 1, FONT)).toEqual(['🐴', 'e\u0301', '🐴']);
  });

  it('loses no character other than whitespace', () => {
    const keepsCharacters = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(200), (text, width) => {
      expect(wrapText(text, width, FONT).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });

    fc.assert(keepsCharacters, { seed: 1 });
  });
});

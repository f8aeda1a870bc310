import { describe, expect, it } from 'vitest';

import { createRequiredTextSchema, horseIdsSchema, noteSchema, optionalTextSchema } from './validation';

describe('text schemas', () => {
  it.each([
    ['collapses whitespace', '  Main \n Barn\u00a0', 'Main Barn'],
    ['removes characters that PostgreSQL cannot store', 'Ba\u0000rn\ud83d', 'Barn'],
    ['removes soft hyphens and directional isolates', '\u2068Mead\u00adow\u2069', 'Meadow'],
    ['keeps emoji', 'Barn 🐴', 'Barn 🐴'],
    ['composes accents', 'E\u0301clair', 'Éclair'],
    ['turns blank text into null', ' \u200b ', null],
  ])('%s', (_title, input, expected) => {
    expect(optionalTextSchema.parse(input)).toBe(expected);
  });

  it('rejects required text that holds only spaces', () => {
    const result = createRequiredTextSchema('Enter a name.').safeParse('   ');

    expect(result.error?.issues).toMatchObject([{ message: 'Enter a name.' }]);
  });

  it('names the limit of oversized text', () => {
    const result = optionalTextSchema.safeParse('a'.repeat(201));

    expect(result.error?.issues).toMatchObject([{ message: 'Use at most 200 characters.' }]);
  });

  it('keeps the line breaks of a note', () => {
    expect(noteSchema.parse('First\r\nSecond ')).toBe('First\nSecond');
  });
});

describe('horseIdsSchema', () => {
  it('rejects more horses than the server stores in one record', () => {
    const result = horseIdsSchema.safeParse(Array.from({ length: 5001 }, (_, index) => `horse-${index}`));

    expect(result.error?.issues).toMatchObject([{ message: 'Choose at most 5000 horses.' }]);
  });
});

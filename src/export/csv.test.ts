import { describe, expect, it } from 'vitest';

import { type CsvValue, formatCsv } from './csv';

function formatField(value: CsvValue) {
  return formatCsv([[value]]).slice('\ufeff'.length, -'\r\n'.length);
}

describe('formatCsv', () => {
  it('starts with a byte order mark and ends each record with CRLF', () => {
    expect(formatCsv([['a'], ['b']])).toBe('\ufeffa\r\nb\r\n');
  });

  it('gives every record the same field count', () => {
    expect(formatCsv([['a'], [], ['b', null, 'c']])).toBe('\ufeffa,,\r\n,,\r\nb,,c\r\n');
  });

  it.each(['a,b', 'a\nb', 'a\rb', 'a;=b', 'a\t=b'])('quotes %j', (text) => {
    expect(formatField(text)).toBe(`"${text}"`);
  });

  it('doubles quotation marks', () => {
    expect(formatField('<b>"Star"</b>, Jr')).toBe('"<b>""Star""</b>, Jr"');
  });

  it.each(['=1+1', '+32 470', '-5 ml', '@home', ' =1+1'])('keeps %j as text with an apostrophe', (text) => {
    expect(formatField(text)).toBe(`'${text}`);
  });

  it('writes a digit-only identifier as a text formula', () => {
    expect(formatField({ identifier: '056098100456789' })).toBe('"=""056098100456789"""');
  });

  it.each([
    ['25000117482930K', '25000117482930K'],
    ['=123', "'=123"],
    [null, ''],
  ])('writes the identifier %j as ordinary text', (identifier, expectedField) => {
    expect(formatField({ identifier })).toBe(expectedField);
  });

  it('leaves digit-only text that is no identifier as it is', () => {
    expect(formatField('007')).toBe('007');
  });
});

import { describe, expect, it } from 'vitest';

import { paginateSections, type Section } from './pagination';

const PAGE_HEIGHT = 100;

function buildBlock(name: string, height = 10) {
  return { html: `[${name}]`, height };
}

function buildTableSection(rowHeights: number[]): Section {
  const rows = rowHeights.map((height, index) => buildBlock(`row ${index}`, height));
  return {
    marginTop: 0,
    lead: buildBlock('lead'),
    table: { head: buildBlock('head'), rows, continuationLead: buildBlock('continued') },
  };
}

function getPageTexts(sections: Section[]) {
  return paginateSections(sections, PAGE_HEIGHT).map((page) => page.html.replace(/<[^>]+>/g, ''));
}

describe('paginateSections', () => {
  const summary = { marginTop: 0, lead: buildBlock('summary', 60) };

  it('fills a page to its last pixel', () => {
    expect(getPageTexts([buildTableSection([40, 40])])).toEqual(['[lead][head][row 0][row 1]']);
  });

  it('moves a row that does not fit to the next page, under repeated headers', () => {
    expect(getPageTexts([buildTableSection([40, 41])])).toEqual([
      '[lead][head][row 0]',
      '[continued][head][row 1]',
    ]);
  });

  it('keeps a lead with the first row of its table', () => {
    expect(getPageTexts([summary, buildTableSection([30])])).toEqual(['[summary]', '[lead][head][row 0]']);
  });

  it('prints no column headers under a lead that leaves no room for a row', () => {
    const section = { ...buildTableSection([70]), lead: buildBlock('lead', 50) };

    expect(getPageTexts([section])).toEqual(['[lead]', '[continued][head][row 0]']);
  });

  it('prints pageHeading only when the section starts a page', () => {
    const section = { marginTop: 0, lead: buildBlock('lead', 30), pageHeading: buildBlock('place') };

    expect(getPageTexts([summary, section, section])).toEqual(['[summary][lead]', '[place][lead]']);
  });

  it('leaves out marginTop at the top of a page', () => {
    const pages = paginateSections([summary, { marginTop: 20, lead: buildBlock('lead', 30) }], PAGE_HEIGHT);

    expect(pages.map((page) => page.height)).toEqual([60, 30]);
  });
});

describe('keepWithPrevious', () => {
  const signature = { marginTop: 0, lead: buildBlock('signature', 20), keepWithPrevious: true };

  it('moves nothing when the section fits', () => {
    expect(getPageTexts([buildTableSection([30, 30]), signature])).toHaveLength(1);
  });

  it('moves the last row to the page of the section', () => {
    expect(getPageTexts([buildTableSection([30, 31]), signature])).toEqual([
      '[lead][head][row 0]',
      '[continued][head][row 1][signature]',
    ]);
  });

  it('moves a table of one row with its lead', () => {
    const pageTexts = getPageTexts([buildTableSection([30]), buildTableSection([20]), signature]);

    expect(pageTexts).toEqual(['[lead][head][row 0]', '[lead][head][row 0][signature]']);
  });

  it('reserves the height of consecutive sections', () => {
    const pageTexts = getPageTexts([buildTableSection([30, 30]), signature, signature]);

    expect(pageTexts.at(-1)).toBe('[continued][head][row 1][signature][signature]');
  });
});

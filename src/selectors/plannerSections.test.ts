import { describe, expect, it } from 'vitest';

import type { PlannedAct } from '@/models/records';
import { APOLLO, buildActDueAt, WEEKLY } from '@/test/plannerRecords';

import {
  buildDaySections,
  buildHistorySections,
  buildOpenSections,
  groupOccurrencesByDay,
  type PlannerSection,
} from './plannerSections';

const NOW = new Date('2027-01-09T09:41');
const JANUARY = {
  start: new Date('2027-01-01T00:00').toISOString(),
  end: new Date('2027-01-31T23:59:59.999').toISOString(),
};

function buildAct(localDueAt: string, overrides: Partial<PlannedAct> = {}) {
  return { ...buildActDueAt(localDueAt, overrides), horses: [APOLLO] };
}

function summarizeSections(sections: PlannerSection[]) {
  return sections.map(({ title, data }) => `${title}: ${data.length}`);
}

describe('buildOpenSections', () => {
  it('splits acts at the current time and at local midnight', () => {
    const acts = ['2027-01-06T08:00', '2027-01-09T09:40', '2027-01-09T23:59', '2027-01-10T00:00'].map(
      (time) => buildAct(time),
    );

    expect(summarizeSections(buildOpenSections(acts, NOW))).toEqual([
      'Overdue: 2',
      'Today: 1',
      'Upcoming: 1',
    ]);
  });

  it('omits empty sections', () => {
    expect(summarizeSections(buildOpenSections([buildAct('2027-02-01T08:00')], NOW))).toEqual([
      'Upcoming: 1',
    ]);
  });
});

describe('buildHistorySections', () => {
  it('groups acts by local month', () => {
    const acts = [buildAct('2027-01-01T00:30'), buildAct('2026-12-31T23:30')];

    expect(summarizeSections(buildHistorySections(acts))).toEqual(['January 2027: 1', 'December 2026: 1']);
  });
});

describe('groupOccurrencesByDay', () => {
  it('projects the repeats of a planned act to the end of the range', () => {
    const days = groupOccurrencesByDay([buildAct('2027-01-18T00:30', WEEKLY)], JANUARY, NOW);

    expect([...days].map(([day, [act]]) => [day, act?.isProjected])).toEqual([
      ['2027-01-18', undefined],
      ['2027-01-25', true],
    ]);
  });

  it('projects no repeat into the past', () => {
    const days = groupOccurrencesByDay([buildAct('2026-12-29T08:00', WEEKLY)], JANUARY, NOW);

    expect([...days.keys()]).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
  });

  it('projects no repeat of a finished act', () => {
    const days = groupOccurrencesByDay(
      [buildAct('2027-01-04T08:00', { ...WEEKLY, status: 'done' })],
      JANUARY,
      NOW,
    );

    expect([...days.keys()]).toEqual(['2027-01-04']);
  });
});

describe('buildDaySections', () => {
  const acts = [buildAct('2027-01-06T08:00')];
  const occurrencesByDay = groupOccurrencesByDay(acts, JANUARY, NOW);

  it('lists overdue acts above the selected day', () => {
    const sections = buildDaySections(acts, occurrencesByDay, '2027-01-21', NOW);

    expect(summarizeSections(sections)).toEqual(['Overdue: 1', 'Thursday 21 January: 0']);
  });

  it('lists three overdue acts below the selected day', () => {
    const overdueActs = [...acts, buildAct('2027-01-07T08:00'), buildAct('2027-01-08T08:00')];

    const sections = buildDaySections(overdueActs, new Map(), '2027-01-21', NOW);

    expect(summarizeSections(sections)).toEqual(['Thursday 21 January: 0', 'Overdue: 3']);
  });

  it('lists an overdue act once when its day is selected', () => {
    const sections = buildDaySections(acts, occurrencesByDay, '2027-01-06', NOW);

    expect(summarizeSections(sections)).toEqual(['Wednesday 6 January: 1']);
  });
});

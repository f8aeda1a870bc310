import { describe, expect, it } from 'vitest';

import { buildHorse, buildPlace } from '@/test/builders';

import { describeHorse, describeHorseDeletion } from './horseDescription';

const NOW = new Date('2027-01-09T08:41:00.000Z');
const NO_RECORDS = { movementCount: 0, careActCount: 0, prescriptionCount: 0, plannedActCount: 0 };

const barn = buildPlace();
const initialStatus = { currentPlaceId: null, lastPlaceId: null, lastMovementAt: null, isDeceased: false };
const absentStatus = { ...initialStatus, lastPlaceId: barn.id, lastMovementAt: '2020-10-03T10:00:00.000Z' };
const presentStatus = { ...absentStatus, currentPlaceId: barn.id };
const deceasedStatus = { ...absentStatus, isDeceased: true };

describe('describeHorse', () => {
  it('gives the sex, the age and the breed', () => {
    const horse = { ...buildHorse({ birthDate: '2017-05-01', breed: 'Connemara' }), ...presentStatus };

    expect(describeHorse(horse, NOW)).toBe('Gelding · 9 years · Connemara');
  });

  it('omits unknown details', () => {
    expect(describeHorse({ ...buildHorse(), ...initialStatus }, NOW)).toBe('Gelding');
  });

  it('gives a deceased horse’s birth year instead of an age', () => {
    const horse = { ...buildHorse({ birthDate: '2017-05-01' }), ...deceasedStatus };

    expect(describeHorse(horse, NOW)).toBe('Gelding · Born 2017');
  });
});

describe('describeHorseDeletion', () => {
  it('lists each kind of record that has a count', () => {
    const message = describeHorseDeletion(absentStatus, {
      ...NO_RECORDS,
      movementCount: 4,
      prescriptionCount: 1,
    });

    expect(message).toContain('removes 4 movements and 1 prescription,');
  });

  it('points to Record exit for a present horse', () => {
    expect(describeHorseDeletion(presentStatus, { ...NO_RECORDS, movementCount: 1 })).toContain(
      'Record exit',
    );
  });

  it('says so when no other record is removed', () => {
    expect(describeHorseDeletion(initialStatus, NO_RECORDS)).toMatch(/^No other record/);
  });
});

import { describe, expect, it } from 'vitest';

import { describeRejection } from './rejectionReason';

describe('describeRejection', () => {
  it.each([
    ['payload.birthDate: Invalid ISO date', 'Check the birth date'],
    ['payload.at: Invalid input; payload.note: Too big', 'Check the date and time and note'],
    ['payload.horseIds.0: Invalid UUID; payload.horseIds: Too big', 'Check the horses'],
    ['recordId and updatedAt must equal payload.id and payload.updatedAt', 'Check its details'],
  ])('describes "%s" as "%s"', (rejectionMessage, expectedText) => {
    expect(describeRejection(rejectionMessage)).toBe(expectedText);
  });
});

import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '@/test/testDatabase';

import { createReadFn, lowerPriority } from './databaseApi';

describe('lowerPriority', () => {
  it('runs a query after one that starts in the same tick', async () => {
    const api = { extra: { database: await createTestDatabase() } } as BaseQueryApi;
    const readOrder: string[] = [];
    const runLowPriorityQuery = lowerPriority(createReadFn(async () => readOrder.push('low')));
    const runNormalQuery = createReadFn(async () => readOrder.push('normal'));

    await Promise.all([runLowPriorityQuery(undefined, api), runNormalQuery(undefined, api)]);

    expect(readOrder).toEqual(['normal', 'low']);
  });
});

import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { describe, expect, it } from 'vitest';

import { createTestDatabase } from '@/test/testDatabase';

import { createBulkReadFn, createReadFn } from './databaseApi';

describe('createBulkReadFn', () => {
  it('reads after a query that starts in the same tick', async () => {
    const api = { extra: { database: await createTestDatabase() } } as BaseQueryApi;
    const readOrder: string[] = [];
    const runBulkQuery = createBulkReadFn(async () => readOrder.push('bulk'));
    const runPlainQuery = createReadFn(async () => readOrder.push('plain'));

    await Promise.all([runBulkQuery(undefined, api), runPlainQuery(undefined, api)]);

    expect(readOrder).toEqual(['plain', 'bulk']);
  });
});

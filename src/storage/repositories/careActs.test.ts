import { describe, expect, it } from 'vitest';

import type { CareAct } from '@/models/records';
import { buildCareAct, buildHorse, buildPrescription } from '@/test/builders';
import { createTestDatabase } from '@/test/testDatabase';

import { getCareAct, listCareActs, listRecentProducts } from './careActs';

const horse = buildHorse();

function createDatabase(...acts: Partial<CareAct>[]) {
  return createTestDatabase({
    horse: [horse],
    careAct: acts.map((act) => buildCareAct({ horseId: horse.id, ...act })),
  });
}

describe('listCareActs', () => {
  it('lists the latest act first', async () => {
    const database = await createDatabase({ date: '2026-01-01' }, { date: '2026-06-01' });

    const acts = await database.read((reader) => listCareActs(reader, horse.id));

    expect(acts.map((act) => act.date)).toEqual(['2026-06-01', '2026-01-01']);
  });
});

describe('getCareAct', () => {
  it('hides the act of a deleted horse', async () => {
    const act = buildCareAct({ horseId: horse.id });
    const database = await createTestDatabase({ horse: [{ ...horse, deleted: true }], careAct: [act] });

    expect(await database.read((reader) => getCareAct(reader, act.id))).toBeNull();
  });

  it.each([
    { link: 'the act names it', prescriptionIds: ['prescription-1'], careActId: null },
    { link: 'it names the act', prescriptionIds: [], careActId: 'act-1' },
    { link: 'each names the other', prescriptionIds: ['prescription-1'], careActId: 'act-1' },
  ])('links a prescription once when $link', async ({ prescriptionIds, careActId }) => {
    const database = await createTestDatabase({
      horse: [horse],
      careAct: [buildCareAct({ id: 'act-1', horseId: horse.id, prescriptionIds })],
      prescription: [buildPrescription({ id: 'prescription-1', horseIds: [horse.id], careActId })],
    });

    const act = await database.read((reader) => getCareAct(reader, 'act-1'));

    expect(act?.linkedPrescriptionIds).toEqual(['prescription-1']);
  });
});

describe('listRecentProducts', () => {
  async function listVaccines(...acts: Partial<CareAct>[]) {
    const database = await createDatabase(...acts);
    return database.read((reader) => listRecentProducts(reader, 'vaccination'));
  }

  it('returns the dose and practitioner of the latest use, and no batch', async () => {
    const products = await listVaccines(
      { date: '2026-06-01', dose: '1 ml', practitioner: 'Dr Martin', batch: 'L2' },
      { date: '2026-01-01', dose: '2 ml', practitioner: 'Dr Petit', batch: 'L1' },
    );

    expect(products).toEqual([{ product: 'ProteqFlu-Te', dose: '1 ml', practitioner: 'Dr Martin' }]);
  });

  it('lists each product once under its latest spelling, latest first', async () => {
    const products = await listVaccines(
      { date: '2026-01-01', product: 'equip' },
      { date: '2026-02-01', product: 'Tetapur' },
      { date: '2026-03-01', product: 'Équip' },
    );

    expect(products.map(({ product }) => product)).toEqual(['Équip', 'Tetapur']);
  });

  it('omits deleted acts and other kinds', async () => {
    expect(await listVaccines({ deleted: true }, { kind: 'deworming' })).toEqual([]);
  });
});

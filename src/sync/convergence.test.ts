import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { Horse, Place } from '@/models/records';
import { findRecords, listAllRecords, saveRecords } from '@/storage/records';
import { countPendingChanges } from '@/storage/repositories/pendingChanges';
import { buildHorse, buildPlace } from '@/test/builders';
import { createSimulatedDevice, createSimulatedServer, type SimulatedDevice } from '@/test/syncSimulation';
import { groupBy, indexById } from '@/utils/collections';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 50);
const RUN_OPTIONS = { seed: 20270109, numRuns: SCHEDULE_COUNT };
const START_TIME = new Date('2027-01-09T08:00:00.000Z');
const DAY_MS = 86_400_000;
// A device's estimate of the server's time can be late by one round trip of at most 10 s.
const DISTINGUISHABLE_INTERVAL_MS = 11_000;

const RECORDS = [
  { entity: 'horse', record: buildHorse() },
  { entity: 'horse', record: buildHorse() },
  { entity: 'horse', record: buildHorse() },
  { entity: 'place', record: buildPlace() },
  { entity: 'place', record: buildPlace() },
] as const;

const STEP_WEIGHTS = {
  edit: 10,
  delete: 2,
  deliverMessage: 30,
  dropMessage: 5,
  sync: 4,
  restart: 3,
  disconnect: 1,
  connect: 3,
  wait: 5,
  setClock: 2,
  createBackup: 1,
  restoreBackup: 1,
};

type StepType = keyof typeof STEP_WEIGHTS;
type Schedule = ReturnType<typeof createScheduleArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

// Equal clocks are frequent, so that edits tie.
const clockSkewArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: -DAY_MS, max: DAY_MS }));

function createScheduleArbitrary(weights: Record<StepType, number>) {
  const stepTypes = (Object.keys(weights) as StepType[]).flatMap((type) =>
    Array<StepType>(weights[type]).fill(type),
  );
  const step = fc.record({
    type: fc.constantFrom(...stepTypes),
    deviceIndex: fc.nat(2),
    recordIndex: fc.nat(RECORDS.length - 1),
    messageIndex: fc.nat(5),
    durationMs: fc.constantFrom(1, 900, 5_000, 600_000),
    clockSkewMs: clockSkewArbitrary,
  });
  return fc.record({
    clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
    steps: fc.noBias(fc.array(step, { minLength: 1, maxLength: 200, size: 'max' })),
  });
}

/** Returns the edit as the keeper made it, with the `updatedAt` that the device assigned. */
function editRecord(device: SimulatedDevice, recordIndex: number, changes: Pick<Horse, 'name' | 'deleted'>) {
  const { entity, record } = RECORDS[recordIndex]!;
  return device.getDatabase().write(async (transaction) => {
    await saveRecords(transaction, entity, [{ ...record, ...changes }]);
    const [stored] = await findRecords(transaction, entity, [record.id]);
    return { ...record, ...changes, updatedAt: stored!.updatedAt };
  });
}

function readDeviceState(device: SimulatedDevice) {
  return device.getDatabase().read(async (reader) => ({
    recordsById: indexById([
      ...(await listAllRecords(reader, 'horse')),
      ...(await listAllRecords(reader, 'place')),
    ]),
    ...(await countPendingChanges(reader)),
  }));
}

/** Runs the steps, then lets every device sync over a reliable network. */
async function runSchedule(
  { clockSkewsMs, steps }: Schedule,
  { hasSyncedOnce = false, editIntervalMs = 0 } = {},
) {
  vi.setSystemTime(START_TIME);
  const server = createSimulatedServer();
  const devices = await Promise.all(clockSkewsMs.map((skewMs) => createSimulatedDevice(server.api, skewMs)));
  const edits: (Horse | Place)[] = [];

  async function syncAllDevices() {
    for (const device of devices) await device.syncNow();
    await vi.advanceTimersByTimeAsync(0);
  }

  async function runStep(step: Schedule['steps'][number]) {
    const device = devices[step.deviceIndex]!;
    switch (step.type) {
      case 'edit':
      case 'delete': {
        await vi.advanceTimersByTimeAsync(editIntervalMs);
        const changes = { name: `Edit ${edits.length}`, deleted: step.type === 'delete' };
        return edits.push(await editRecord(device, step.recordIndex, changes));
      }
      case 'deliverMessage':
      case 'dropMessage':
        return server.takeMessage(step.messageIndex)?.[step.type]();
      case 'sync':
        return void device.syncNow();
      case 'restart':
        return device.restartApp();
      case 'connect':
      case 'disconnect':
        return device.network.setConnected(step.type === 'connect');
      case 'wait':
        return vi.advanceTimersByTimeAsync(step.durationMs);
      case 'setClock':
        return device.setClockSkew(step.clockSkewMs);
      case 'createBackup':
      case 'restoreBackup':
        return server[step.type]();
    }
  }

  if (hasSyncedOnce) await syncAllDevices();
  server.holdMessages();
  for (const step of steps) {
    await runStep(step);
    await vi.advanceTimersByTimeAsync(0);
  }
  server.releaseMessages();
  devices.forEach(({ network }) => network.setConnected(true));
  // The first round empties every queue, and the second pulls what the others pushed.
  await syncAllDevices();
  await syncAllDevices();

  const deviceStates = await Promise.all(devices.map(readDeviceState));
  await Promise.all(devices.map((device) => device.uninstallApp()));
  return { edits, deviceStates, serverRecordsById: indexById(server.listRecords()) };
}

function expectConvergence({ deviceStates, serverRecordsById }: Awaited<ReturnType<typeof runSchedule>>) {
  for (const state of deviceStates) {
    expect(state).toEqual({ recordsById: serverRecordsById, pendingCount: 0, rejectedCount: 0 });
  }
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('three devices on an unreliable network', { timeout: SCHEDULE_COUNT * 5000 }, () => {
  it('converge on the highest updatedAt of every record while their clocks jump', async () => {
    const property = fc.asyncProperty(createScheduleArbitrary(STEP_WEIGHTS), async (schedule) => {
      const result = await runSchedule(schedule);

      expectConvergence(result);
      for (const [id, edits] of groupBy(result.edits, (edit) => edit.id)) {
        const latestEdits = edits.filter((edit) =>
          edits.every(({ updatedAt }) => updatedAt <= edit.updatedAt),
        );
        expect(latestEdits).toContainEqual(result.serverRecordsById.get(id));
      }
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it('converge on the edit made last in real time, however wrong their clocks are', async () => {
    const schedules = createScheduleArbitrary({ ...STEP_WEIGHTS, setClock: 0 });
    const property = fc.asyncProperty(schedules, async (schedule) => {
      const result = await runSchedule(schedule, {
        hasSyncedOnce: true,
        editIntervalMs: DISTINGUISHABLE_INTERVAL_MS,
      });

      expectConvergence(result);
      expect(result.serverRecordsById).toEqual(indexById(result.edits));
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});

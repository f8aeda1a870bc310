import type { SyncRecordInput } from '../../src/modules/sync/recordSchemas.js';
import { BIJOU_DEWORMING } from './care.js';
import { createRecordFields, getRelativeInstant } from './recordFields.js';
import { type Horse, HORSES } from './yard.js';

type PlannedAct = SyncRecordInput<'plannedAct'>;
type Plan = Pick<PlannedAct, 'title' | 'category'> & Partial<PlannedAct>;

const { apollo, bijou, eclair, eden, fleurDeLys, galopin, hermes, olympe, praline } = HORSES;

const DEWORMING: Plan = {
  title: 'Deworming',
  category: 'health',
  careKind: 'deworming',
  repeatUnit: 'months',
  repeatEvery: 3,
};
const FARRIER: Plan = { title: 'Farrier', category: 'farrier', repeatUnit: 'weeks', repeatEvery: 7 };
const LESSON: Plan = {
  title: 'Jumping lesson',
  category: 'training',
  remindMinutes: 60,
  repeatUnit: 'weeks',
  repeatEvery: 1,
};

function buildPlannedAct(dayOffset: number, time: string, horses: readonly Horse[], plan: Plan): PlannedAct {
  return {
    ...createRecordFields(),
    horseIds: horses.map(({ id }) => id),
    dueAt: getRelativeInstant(dayOffset, time),
    remindMinutes: 24 * 60,
    status: 'planned',
    ...plan,
  };
}

export const PLANNED_ACTS = [
  buildPlannedAct(-95, '08:00', [bijou], { ...DEWORMING, status: 'done', doneCareActId: BIJOU_DEWORMING.id }),
  buildPlannedAct(-48, '08:30', [apollo, fleurDeLys], { ...FARRIER, status: 'done' }),
  buildPlannedAct(-13, '14:00', [hermes], { ...LESSON, status: 'done' }),
  buildPlannedAct(-6, '14:00', [hermes], { ...LESSON, status: 'skipped' }),
  buildPlannedAct(-3, '08:00', [bijou], DEWORMING),
  buildPlannedAct(1, '08:30', [apollo, fleurDeLys], FARRIER),
  buildPlannedAct(1, '14:00', [hermes], LESSON),
  buildPlannedAct(4, '10:00', [galopin], { title: 'Long-reining', category: 'training', remindMinutes: 60 }),
  buildPlannedAct(9, '11:00', [olympe, praline], { title: 'Studbook inspection', category: 'other' }),
  buildPlannedAct(12, '09:00', [eclair], {
    title: 'Flu booster',
    category: 'health',
    careKind: 'vaccination',
    repeatUnit: 'months',
    repeatEvery: 6,
  }),
  buildPlannedAct(26, '15:30', [eden], { title: 'Dental check', category: 'health', careKind: 'veterinary' }),
];

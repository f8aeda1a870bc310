import { readFile } from 'node:fs/promises';

import { type Database, runTransaction } from '../../src/db/database.js';
import { findOrCreateUser } from '../../src/modules/account/users.js';
import type { MediaStore } from '../../src/modules/media/mediaStore.js';
import { updateReferral } from '../../src/modules/referral/service.js';
import { applyChanges } from '../../src/modules/sync/push.js';
import { type Change, changeSchema } from '../../src/modules/sync/schemas.js';
import { buildChange } from '../buildChange.js';
import { DEMO_PHONE } from '../demoPhone.js';
import { CARE_ACTS, PAGE_KEYS, PRESCRIPTIONS } from './care.js';
import { MOVEMENTS } from './movements.js';
import { PLANNED_ACTS } from './plans.js';
import { createRecordFields, getRelativeInstant } from './recordFields.js';
import { HORSES, PLACES } from './yard.js';

function buildDemoChanges(userId: string): Change[] {
  const profile = {
    ...createRecordFields(),
    id: userId,
    displayName: 'Les Tilleuls',
    keeperNumber: 'BE-88 2041',
    country: 'BE',
  };
  return [
    buildChange('profile', profile),
    ...Object.values(PLACES).map((place) => buildChange('place', place)),
    ...Object.values(HORSES).map((horse) => buildChange('horse', horse)),
    ...MOVEMENTS.map((movement) => buildChange('movement', movement)),
    ...CARE_ACTS.map((careAct) => buildChange('careAct', careAct)),
    ...PRESCRIPTIONS.map((prescription) => buildChange('prescription', prescription)),
    ...PLANNED_ACTS.map((plannedAct) => buildChange('plannedAct', plannedAct)),
  ].map((change) => changeSchema.parse(change));
}

/** Creates the demo account unless its number already has one. */
export function seedDemoAccount(database: Database, mediaStore: MediaStore): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const { user, isNew } = await findOrCreateUser(transaction, DEMO_PHONE);
    if (!isNew) {
      return;
    }
    await applyChanges(transaction, user.id, buildDemoChanges(user.id));
    await updateReferral(transaction, user.id, {
      active: true,
      phone: DEMO_PHONE,
      activatedAt: getRelativeInstant(-7, '18:20'),
      referredCount: 3,
    });
    for (const [fileName, key] of Object.entries(PAGE_KEYS)) {
      await mediaStore.saveImage(
        user.id,
        key,
        await readFile(new URL(`pages/${fileName}.jpg`, import.meta.url)),
      );
    }
  });
}

/** Selects a `HorseIdentity` from a joined `horses` table. */
export const HORSE_IDENTITY_COLUMNS =
  'horses.id AS horseId, horses.name AS horseName, horses.idNumber, horses.microchip, horses.ownerDetails';

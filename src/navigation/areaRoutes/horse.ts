export type HorseRoutes = {
  HorseDetail: { horseId: string; tab?: 'movements' | 'care' | 'plan' | 'prescriptions' };
  /** `placeId` preselects the place of a new horse's first entry. */
  HorseForm: { horseId?: string; placeId?: string } | undefined;
  PlaceDetail: { placeId: string };
  PlaceForm: { placeId?: string } | undefined;
  ArchivedPlaces: undefined;
};

export type HorseRoutes = {
  HorseDetail: { horseId: string; tab?: 'movements' | 'care' | 'plan' | 'prescriptions' };
  HorseForm: { horseId?: string } | undefined;
  PlaceDetail: { placeId: string };
  PlaceForm: { placeId?: string } | undefined;
};

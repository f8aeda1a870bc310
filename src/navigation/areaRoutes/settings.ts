export type SettingsRoutes = {
  AccountDetails: undefined;
  Referral: undefined;
};

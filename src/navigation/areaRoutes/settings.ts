export type SettingsRoutes = {
  AccountDetails: undefined;
  RejectedChanges: undefined;
  Referral: undefined;
  ReferralCode: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: undefined;
};

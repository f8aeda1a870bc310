export const DEMO_PHONE = '+32470123456';

import { describe, expect, it } from 'vitest';

import { getInitials, profileSetupSchema } from './profile';

const VALUES = { displayName: 'Les Tilleuls', keeperNumber: '', country: 'BE' };

describe('profileSetupSchema', () => {
  it.each([
    [' k7mh 4txa ', 'K7MH4TXA'],
    ['K7MH-4TXA\u200b', 'K7MH4TXA'],
    ['  ', null],
  ])('reads the referral code "%s" as %s', (referralCode, expectedCode) => {
    expect(profileSetupSchema.parse({ ...VALUES, referralCode }).referralCode).toBe(expectedCode);
  });

  it('rejects a referral code that does not have 8 characters', () => {
    const { error } = profileSetupSchema.safeParse({ ...VALUES, referralCode: 'K7MH4' });

    expect(error?.issues).toMatchObject([{ path: ['referralCode'] }]);
  });
});

describe('getInitials', () => {
  it.each([
    ['Haras des Tilleuls', 'HT'],
    ['élodie', 'É'],
    ['🐴 Yard', '🐴Y'],
  ])('abbreviates "%s" as %s', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});

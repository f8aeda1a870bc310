import { randomInt } from 'node:crypto';

const CODE_LENGTH = 8;

// Omits the look-alike characters 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function generateReferralCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

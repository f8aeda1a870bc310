import type { Coat } from '@/theme';
import { foldText } from '@/utils/text';

// English and French terms, without accents. The first match wins, so "bay roan" is a roan.
const COAT_PATTERNS: readonly (readonly [Coat, RegExp])[] = [
  [
    'pinto',
    /\b(pie|piebald|skewbald|pinto|paint|tobiano|overo|colou?red|appaloosa|spotted|tachetee?|and white|et blanc(he)?)\b/,
  ],
  ['roan', /\b(roan|rouan(ne)?|aubere)\b/],
  ['grey', /\b(gr[ae]y|grise?|pommelee?)\b/],
  ['palomino', /\b(palomino|champagne|cafe au lait)\b/],
  ['dun', /\b(dun|buckskin|grull[ao]|isabelle|souris|louvet)\b/],
  ['chestnut', /\b(chestnut|sorrel|alezane?)\b/],
  ['brown', /\b(brown|dark bay|brune?|baie? foncee?|chocolate?)\b/],
  ['bay', /\b(bay|baie?)\b/],
  ['black', /\b(black|noire?)\b/],
  ['white', /\b(white|cream|cremello|perlino|blanc(he)?|creme)\b/],
];

/** Maps the free text of a horse's colour to the coat that its portrait is drawn in. */
export function parseCoat(colour: string): Coat {
  const text = foldText(colour);
  return COAT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'unknown';
}

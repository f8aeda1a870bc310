import { expect, it } from 'vitest';

import { parseCoat } from './parseCoat';

it.each([
  ['Bay', 'bay'],
  ['baie', 'bay'],
  ['Bai  FONCÉ ', 'brown'],
  ['bai-brun', 'brown'],
  ['Alezan brûlé', 'chestnut'],
  ['Gris pommelé', 'grey'],
  ['Bay roan', 'roan'],
  ['Black and white', 'pinto'],
  ['Bay with a white star', 'bay'],
  ['Isabelle', 'dun'],
  ['Dungeon', 'unknown'],
  ['', 'unknown'],
])('parses the colour "%s" as the coat %s', (colour, expectedCoat) => {
  expect(parseCoat(colour)).toBe(expectedCoat);
});

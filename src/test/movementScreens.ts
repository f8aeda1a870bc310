import { screen } from '@testing-library/react-native';

import type { Movement } from '@/models/records';

import { BIJOU, ECLAIR, PLACES } from './movementBuilders';
import { pressButton, renderApp } from './renderApp';

/** Renders the app on Éclair's Horse detail. */
export async function openHorseDetail(movement: Movement[], place = PLACES) {
  const device = await renderApp({ place, horse: [ECLAIR, BIJOU], movement });
  await pressButton(/^Éclair/);
  return device;
}

export function selectOption(name: string) {
  return pressButton(name, 'radio');
}

export function listTimelineTitles() {
  return screen.queryAllByText(/^(Entered|Left) /).map((text) => text.props.children);
}

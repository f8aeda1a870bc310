import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { PortraitStack } from './PortraitStack';
import { Text } from './Text';

async function renderCircleTexts(items: string[]) {
  await renderComponent(
    <PortraitStack items={items} maxCount={3} renderPortrait={(item) => <Text>{item}</Text>} />,
  );
  return screen.getAllByText(/./, { includeHiddenElements: true }).map((text) => text.props.children);
}

it('shows every portrait when there are exactly maxCount items', async () => {
  expect(await renderCircleTexts(['A', 'B', 'C'])).toEqual(['A', 'B', 'C']);
});

it('counts the remaining items in the last circle', async () => {
  expect(await renderCircleTexts(['A', 'B', 'C', 'D', 'E'])).toEqual(['A', 'B', '+3']);
});

import { screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { BottomSheet } from './BottomSheet';

function renderSheet(isFullHeight: boolean) {
  return renderComponent(
    <BottomSheet isVisible isFullHeight={isFullHeight} title="Choose" onDismiss={jest.fn()}>
      <Text>Content</Text>
    </BottomSheet>,
  );
}

describe('a sheet on iOS', () => {
  it('is a Modal when it holds a virtualised list', async () => {
    await renderSheet(true);

    expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();
  });

  it('is not a Modal otherwise, so that a system screen can follow it', async () => {
    await renderSheet(false);

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

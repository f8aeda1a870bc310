import { render } from '@testing-library/react-native';

import { Deferred } from './Deferred';

/** Returns the order in which an update renders the content of a `Deferred` and its next sibling. */
function listUpdateOrder({ isDeferred }: { isDeferred: boolean }) {
  const renderedNames: string[] = [];
  function RenderProbe({ name }: { name: string }) {
    renderedNames.push(name);
    return null;
  }
  const buildTree = (isContentDeferred: boolean) => (
    <>
      <Deferred isDeferred={isContentDeferred}>
        <RenderProbe name="content" />
      </Deferred>
      <RenderProbe name="sibling" />
    </>
  );
  const { rerender } = render(buildTree(true));
  const initialRenderCount = renderedNames.length;
  rerender(buildTree(isDeferred));
  return renderedNames.slice(initialRenderCount);
}

describe('Deferred', () => {
  it('updates its content after the rest of the screen', () => {
    expect(listUpdateOrder({ isDeferred: true })).toEqual(['sibling', 'content']);
  });

  it('updates its content at once when it comes into view', () => {
    expect(listUpdateOrder({ isDeferred: false })).toEqual(['content', 'sibling']);
  });
});

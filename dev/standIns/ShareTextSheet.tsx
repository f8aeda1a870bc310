import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { BottomSheet } from '@/components/feedback/BottomSheet';
import { type ReactElement, useState } from 'react';

import { dismissSheet } from './systemState';

type Props = { readonly text: string };

export function ShareTextSheet({ text }: Props): ReactElement {
  const [hasCopyFailed, setHasCopyFailed] = useState(false);

  function copyText(): void {
    navigator.clipboard.writeText(text).then(dismissSheet, () => setHasCopyFailed(true));
  }

  return (
    <BottomSheet
      isVisible
      title="Share"
      footer={<Button label="Copy" icon="content-copy" onPress={copyText} />}
      onDismiss={dismissSheet}
    >
      <Card isPadded>
        <Text selectable>{text}</Text>
      </Card>
      {hasCopyFailed && (
        <Text role="alert" variant="caption" tone="danger">
          The browser blocked the clipboard. Select the text to copy it.
        </Text>
      )}
    </BottomSheet>
  );
}

import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

type Props = {
  readonly title?: string;
  readonly message?: string;
  readonly onRetry: () => void;
  readonly isCompact?: boolean;
};

export function ErrorState({
  title = 'This didn’t load',
  message = 'Your records have not been changed. Please try again.',
  onRetry,
  isCompact,
}: Props): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

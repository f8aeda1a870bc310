import type { ReactElement } from 'react';

import { IconText } from '@/components/IconText';

export function NeedsReviewLine(): ReactElement {
  return (
    <IconText icon="alert" tone="danger">
      Needs review
    </IconText>
  );
}

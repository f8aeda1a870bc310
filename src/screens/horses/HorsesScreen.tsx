import type { ReactElement } from 'react';

import { TabScreen } from '../shared/TabScreen';

export function HorsesScreen(): ReactElement {
  return <TabScreen title="Horses">{null}</TabScreen>;
}

import type { ReactElement } from 'react';

import { TabScreen } from '../shared/TabScreen';

export function PlannerScreen(): ReactElement {
  return <TabScreen title="Planner">{null}</TabScreen>;
}

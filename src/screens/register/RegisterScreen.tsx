import type { ReactElement } from 'react';

import { TabScreen } from '../shared/TabScreen';

export function RegisterScreen(): ReactElement {
  return <TabScreen title="Register">{null}</TabScreen>;
}

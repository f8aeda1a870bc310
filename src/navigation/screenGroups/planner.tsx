import { PlannedActDetailScreen } from '@/screens/planner/PlannedActDetailScreen';
import { PlannedActEditScreen } from '@/screens/planner/PlannedActEditScreen';
import { PlannedActFormScreen } from '@/screens/planner/PlannedActFormScreen';
import { PlannerHistoryScreen } from '@/screens/planner/PlannerHistoryScreen';

import { Stack } from '../stack';

export const plannerScreens = (
  <Stack.Group>
    <Stack.Screen name="PlannedActDetail" component={PlannedActDetailScreen} />
    <Stack.Screen name="PlannedActForm" component={PlannedActFormScreen} />
    <Stack.Screen name="PlannedActEdit" component={PlannedActEditScreen} />
    <Stack.Screen name="PlannerHistory" component={PlannerHistoryScreen} />
  </Stack.Group>
);

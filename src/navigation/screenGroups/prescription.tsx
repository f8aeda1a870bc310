import { PageViewerScreen } from '@/screens/prescriptions/PageViewerScreen';
import { PrescriptionDetailScreen } from '@/screens/prescriptions/PrescriptionDetailScreen';
import {
  PrescriptionEditScreen,
  PrescriptionFormScreen,
} from '@/screens/prescriptions/PrescriptionFormScreen';

import { Stack } from '../stack';

export const prescriptionScreens = (
  <Stack.Group>
    <Stack.Screen name="PrescriptionDetail" component={PrescriptionDetailScreen} />
    <Stack.Screen name="PrescriptionForm" component={PrescriptionFormScreen} />
    <Stack.Screen name="PrescriptionEdit" component={PrescriptionEditScreen} />
    {/* The iOS back swipe would compete with panning and paging. */}
    <Stack.Screen
      name="PageViewer"
      component={PageViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);

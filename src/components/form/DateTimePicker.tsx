import { createElement, type ReactElement } from 'react';

import { useRequiredContext } from '../useRequiredContext';
import { DateTimePickerContext, type DateTimePickerProps } from './DateTimePickerContext';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement(useRequiredContext(DateTimePickerContext, 'DateTimePickerContext'), props);
}

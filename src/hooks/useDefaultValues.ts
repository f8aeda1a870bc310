import type { FormikContextType } from 'formik';
import { useEffect, useRef } from 'react';

/** When a default changes, updates its field unless the keeper has edited it. An undefined default is ignored. */
export function useDefaultValues<Values extends object>(
  { values, dirty, isSubmitting, setValues, resetForm }: FormikContextType<Values>,
  defaults: Partial<Values>,
): void {
  const appliedDefaultsRef = useRef(defaults);

  useEffect(() => {
    if (isSubmitting) return;
    const appliedDefaults = appliedDefaultsRef.current;
    appliedDefaultsRef.current = defaults;
    const changes: Partial<Values> = {};
    for (const field in defaults) {
      const isEdited = values[field] !== (appliedDefaults[field] ?? null);
      const isOutdated = defaults[field] !== undefined && defaults[field] !== values[field];
      if (isOutdated && !isEdited) changes[field] = defaults[field];
    }
    if (Object.keys(changes).length === 0) return;

    const nextValues = { ...values, ...changes };
    // Resetting keeps an unedited form pristine, so that it closes without the discard prompt.
    if (dirty) void setValues(nextValues);
    else resetForm({ values: nextValues });
  }, [defaults, values, dirty, isSubmitting, setValues, resetForm]);
}

import type { FormikContextType } from 'formik';
import { useEffect, useRef } from 'react';

/** When a default changes, updates its field unless the keeper has edited it. An undefined default is ignored. */
export function useDefaultValues<Values extends object>(
  { values, setValues, isSubmitting }: FormikContextType<Values>,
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
    if (Object.keys(changes).length > 0) void setValues({ ...values, ...changes });
  }, [defaults, values, setValues, isSubmitting]);
}

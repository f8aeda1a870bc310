import { type FormikContextType, FormikProvider } from 'formik';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

import { createFormLayout, FormLayoutContext } from './formLayout';
import { useScrollProps } from '../layout/useScrollProps';

type Props<Values> = {
  /** The result of `useFormik`. */
  readonly formik: FormikContextType<Values>;
  readonly children: ReactNode;
};

/** Provides `formik` to its fields, spaces them, and scrolls to the first error after a failed submit. */
export function FormScrollView<Values>({ formik, children }: Props<Values>): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const scrollViewRef = useRef<ScrollView>(null);
  const [layout] = useState(createFormLayout);
  const { setContentView, measureFirstErrorOffset } = layout;
  const { submitCount, isSubmitting } = formik;

  useEffect(() => {
    if (submitCount === 0 || isSubmitting) return;
    void measureFirstErrorOffset().then((offset) => {
      if (offset !== undefined) scrollViewRef.current?.scrollTo({ y: Math.max(0, offset - spacing.lg) });
    });
  }, [submitCount, isSubmitting, measureFirstErrorOffset, spacing]);

  // Resetting the form, as "Save and add another" does, starts again at its first field.
  useEffect(() => {
    if (submitCount === 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [submitCount]);

  return (
    <FormikProvider value={formik}>
      <FormLayoutContext value={layout}>
        <ScrollView ref={scrollViewRef} {...scrollProps}>
          <View ref={setContentView} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </ScrollView>
      </FormLayoutContext>
    </FormikProvider>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexGrow: 1, gap: spacing.lg },
}));

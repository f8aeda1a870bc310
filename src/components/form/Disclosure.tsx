import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';

import { createThemedStyles } from '@/theme';

import { Button } from '../Button';

type Props = {
  readonly label: string;
  /** The names of the fields inside. A value or an error in one of them opens the disclosure. */
  readonly fieldNames: readonly string[];
  readonly children: ReactNode;
};

/** Hides rarely used fields behind a button. Once open, it stays open. */
export function Disclosure({ label, fieldNames, children }: Props): ReactNode {
  const styles = useStyles();
  const { getFieldMeta } = useFormikContext();
  const [isOpen, setIsOpen] = useState(false);
  const hasContent = fieldNames.map((name) => getFieldMeta(name)).some(({ value, error }) => value || error);
  if (hasContent && !isOpen) setIsOpen(true);

  if (isOpen) return children;
  return (
    <Button
      label={label}
      icon="plus"
      variant="text"
      size="small"
      onPress={() => setIsOpen(true)}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
}));

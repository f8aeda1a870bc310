import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { ChipsField } from '@/components/form/ChipsField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Column } from '@/components/layout/Column';
import { useDefaultValues } from '@/hooks/useDefaultValues';
import { useNow } from '@/hooks/useNow';
import type { HorseFormValues } from '@/models/horseForm';
import { listReasons } from '@/models/movements/reasons';
import { getMaxMovementTime } from '@/models/movements/rules';
import { useListPlacesQuery } from '@/store/placesApi';
import { createThemedStyles } from '@/theme';

import { CounterpartField } from '../movements/CounterpartField';
import { createPlaceOption, createReasonOption } from '../movements/movementOptions';

const NO_ENTRY_OPTION = { value: null, label: 'Not now' };
const REASON_OPTIONS = listReasons('entry').map(createReasonOption);

/** The part of the new-horse form that records where the horse already is. */
export function FirstEntryFields(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const formik = useFormikContext<HorseFormValues>();
  const { values, setFieldValue } = formik;
  const [hasOpenedPlaceForm, setHasOpenedPlaceForm] = useState(false);
  const { data: places = [] } = useListPlacesQuery();
  const placeOptions = places.filter((place) => !place.archived).map(createPlaceOption);
  // "Add a place" is offered only while there is none, so the first option is the added place.
  useDefaultValues(formik, { placeId: hasOpenedPlaceForm ? placeOptions[0]?.value : undefined });

  function openPlaceForm(): void {
    setHasOpenedPlaceForm(true);
    navigation.navigate('PlaceForm');
  }

  function handlePlaceChange(placeId: string | null): void {
    // An error in the hidden Origin field would block saving with no visible cause.
    if (!placeId) void setFieldValue('counterpart', '');
  }

  return (
    <>
      <Divider />
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="heading">
          First entry
        </Text>
        <Text variant="caption" tone="neutral">
          Already at one of your places? Choose it to start this horse’s register.
        </Text>
      </Column>
      <ChipsField<string | null>
        name="placeId"
        label="Place"
        options={[NO_ENTRY_OPTION, ...placeOptions]}
        onChange={handlePlaceChange}
      >
        {placeOptions.length === 0 && <Chip label="Add a place" icon="plus" onPress={openPlaceForm} />}
      </ChipsField>
      {values.placeId ? (
        <>
          <ChipsField name="reason" label="Reason" options={REASON_OPTIONS} />
          <DateTimeField
            name="at"
            label="Here since"
            hint={
              values.reason === 'birth' && values.birthDate
                ? 'The day follows the birth date above.'
                : undefined
            }
            maximumDate={getMaxMovementTime(now)}
          />
          <CounterpartField type="entry" />
        </>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { paddingHorizontal: spacing.xs },
}));

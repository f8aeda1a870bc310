import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { ChipsField } from '@/components/form/ChipsField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Column } from '@/components/layout/Column';
import { useNow } from '@/hooks/useNow';
import type { HorseFormValues } from '@/models/horseForm';
import { MOVEMENT_REASON_LABELS } from '@/models/labels';
import { listReasons } from '@/models/movements/reasons';
import { getMaxMovementTime } from '@/models/movements/rules';
import type { MovementReason } from '@/models/records';
import { useListPlacesQuery } from '@/store/placesApi';
import { createThemedStyles } from '@/theme';
import { parseDateString, toDateString } from '@/utils/dates';

import { CounterpartField } from '../movements/CounterpartField';
import { PLACE_TYPE_ICONS } from '../shared/recordIcons';

const NO_ENTRY_OPTION = { value: null, label: 'Not now' };
const REASON_OPTIONS = listReasons('entry').map((value) => ({ value, label: MOVEMENT_REASON_LABELS[value] }));

/** The part of the new-horse form that records where the horse already is. */
export function FirstEntryFields(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const { values, setFieldValue } = useFormikContext<HorseFormValues>();
  const { data: places = [] } = useListPlacesQuery();
  const placeOptions = places
    .filter((place) => !place.archived)
    .map(({ id, name, type }) => ({ value: id, label: name, icon: PLACE_TYPE_ICONS[type].icon }));

  function handlePlaceChange(placeId: string | null): void {
    // An error in the hidden Origin field would block saving with no visible cause.
    if (!placeId) void setFieldValue('counterpart', '');
  }

  function handleReasonChange(reason: MovementReason): void {
    const { birthDate, at } = values;
    if (reason === 'birth' && birthDate && birthDate !== toDateString(new Date(at))) {
      void setFieldValue('at', parseDateString(birthDate).toISOString());
    }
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
        {placeOptions.length === 0 && (
          <Chip label="Add a place" icon="plus" onPress={() => navigation.navigate('PlaceForm')} />
        )}
      </ChipsField>
      {values.placeId ? (
        <>
          <ChipsField name="reason" label="Reason" options={REASON_OPTIONS} onChange={handleReasonChange} />
          <DateTimeField name="at" label="Here since" maximumDate={getMaxMovementTime(now)} />
          <CounterpartField type="entry" />
        </>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { paddingHorizontal: spacing.xs },
}));

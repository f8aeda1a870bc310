import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useFreshQuery } from '@/hooks/useFreshQuery';
import type { Profile } from '@/models/records';
import { useGetProfileQuery } from '@/store/profileApi';

import { ProfileFields } from '../auth/ProfileFields';
import { VerifiedPhoneRow } from '../auth/VerifiedPhoneRow';
import { ScreenQueryBoundary } from '../shared/ScreenQueryBoundary';

export function AccountDetailsScreen(): ReactElement {
  const query = useFreshQuery(useGetProfileQuery());
  return (
    <ScreenQueryBoundary query={query} recordName="profile">
      {(profile) => <AccountDetailsForm profile={profile} />}
    </ScreenQueryBoundary>
  );
}

function AccountDetailsForm({ profile }: { readonly profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { formProps } = useProfileForm(profile, navigation.goBack);

  return (
    <FormScreen {...formProps} title="Account details" submitLabel="Save details">
      <Card>
        <VerifiedPhoneRow />
      </Card>
      <ProfileFields />
    </FormScreen>
  );
}

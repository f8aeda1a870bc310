import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { formatCount } from '@/utils/text';

import { MOVEMENT_ICONS } from '../shared/recordIcons';

export function SelectionActionBar({ horseIds }: { readonly horseIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const isEmpty = horseIds.length === 0;
  return (
    <ActionBar>
      <Button
        label="Care"
        variant="tonal"
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('CareForm', { horseIds })}
      />
      <Button
        label="Exit"
        variant="tonal"
        tone={MOVEMENT_ICONS.exit.tone}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('MovementForm', { horseIds, mode: 'exit' })}
      />
      <Button
        label={isEmpty ? 'Move horses' : `Move ${formatCount(horseIds.length, 'horse')}`}
        icon={MOVEMENT_ICONS.move.icon}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('MovementForm', { horseIds, mode: 'move' })}
      />
    </ActionBar>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { formatCount } from '@/utils/text';

import { MOVEMENT_ICONS } from '../shared/recordIcons';

export function SelectionActionBar({ horseIds }: { readonly horseIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isEmpty = horseIds.length === 0;
  const buttonProps = { size: isNarrow ? 'small' : 'large', isDisabled: isEmpty } as const;
  return (
    <ActionBar>
      <Button
        label="Care"
        variant="tonal"
        {...buttonProps}
        onPress={() => navigation.navigate('CareForm', { horseIds })}
      />
      <Button
        label="Exit"
        variant="tonal"
        tone={MOVEMENT_ICONS.exit.tone}
        {...buttonProps}
        onPress={() => navigation.navigate('MovementForm', { horseIds, mode: 'exit' })}
      />
      <Button
        label={isEmpty ? 'Move horses' : `Move ${formatCount(horseIds.length, 'horse')}`}
        icon={isNarrow ? undefined : MOVEMENT_ICONS.move.icon}
        {...buttonProps}
        onPress={() => navigation.navigate('MovementForm', { horseIds, mode: 'move' })}
      />
    </ActionBar>
  );
}

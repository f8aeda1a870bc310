import type { ReactElement } from 'react';

import { HorsePortrait, type HorsePortraitProps } from '@/components/HorsePortrait';
import { PortraitStack } from '@/components/PortraitStack';
import type { Horse } from '@/models/records';

type HorseAppearance = Pick<Horse, 'colour' | 'photoKey'>;

type Props = { readonly horse: HorseAppearance; readonly size?: HorsePortraitProps['size'] };

export function HorseAvatar({ horse, size }: Props): ReactElement {
  return <HorsePortrait colour={horse.colour} size={size} />;
}

type StackProps = { readonly horses: readonly HorseAppearance[]; readonly maxCount?: number };

export function HorseAvatarStack({ horses, maxCount }: StackProps): ReactElement {
  return (
    <PortraitStack
      items={horses}
      maxCount={maxCount}
      renderPortrait={(horse) => <HorseAvatar horse={horse} size="small" />}
    />
  );
}

import type { ReactElement } from 'react';

import { HorsePortrait, type HorsePortraitProps } from '@/components/HorsePortrait';
import { PortraitStack } from '@/components/PortraitStack';
import type { Horse } from '@/models/records';
import { useGetPhotoUriQuery } from '@/store/photosApi';

type HorseAppearance = Pick<Horse, 'colour' | 'photoKey'>;

type Props = { readonly horse: HorseAppearance; readonly size?: HorsePortraitProps['size'] };

export function HorseAvatar({ horse, size }: Props): ReactElement {
  const { colour, photoKey } = horse;
  if (!photoKey) return <HorsePortrait colour={colour} size={size} />;
  return <PhotoPortrait colour={colour} size={size} photoKey={photoKey} />;
}

// A separate component, so that list rows without a photo do not subscribe to the store.
function PhotoPortrait({
  photoKey,
  ...portraitProps
}: HorsePortraitProps & { readonly photoKey: string }): ReactElement {
  const { currentData: photoUri } = useGetPhotoUriQuery(photoKey);
  return <HorsePortrait {...portraitProps} photoUri={photoUri} />;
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

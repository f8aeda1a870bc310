import type { SheetOption } from '@/components/feedback/OptionSheet';
import type { PhotoInput } from '@/hooks/photos/usePhotoInput';

export function getPhotoSourceOptions(input: PhotoInput, limit: number): SheetOption[] {
  return [
    { label: 'Take a photo', icon: 'camera-outline', tone: 'primary', onPress: input.openCamera },
    {
      label: 'Choose from library',
      icon: 'image-multiple-outline',
      tone: 'primary',
      onPress: () => input.addFromLibrary(limit),
    },
  ];
}

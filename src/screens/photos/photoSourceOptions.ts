import type { SheetOption } from '@/components/feedback/OptionSheet';

type Handlers = { readonly onCamera: () => void; readonly onLibrary: () => void };

export function getPhotoSourceOptions({ onCamera, onLibrary }: Handlers): SheetOption[] {
  return [
    { label: 'Take a photo', icon: 'camera-outline', tone: 'primary', onPress: onCamera },
    { label: 'Choose from library', icon: 'image-multiple-outline', tone: 'primary', onPress: onLibrary },
  ];
}

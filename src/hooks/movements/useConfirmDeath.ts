import { useDialog } from '@/components/feedback/DialogProvider';
import type { MovementHorse } from '@/models/movements/history';
import { formatNameList } from '@/utils/text';

export function useConfirmDeath(): (horses: readonly MovementHorse[]) => Promise<boolean> {
  const { confirmAction } = useDialog();
  return (horses) =>
    confirmAction({
      title: `Record the death of ${formatNameList(horses.map(({ name }) => name))}?`,
      message: 'A deceased horse stays in the register but leaves your list, and no movement can follow.',
      confirmLabel: 'Record death',
      isDestructive: true,
    });
}

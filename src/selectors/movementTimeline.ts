import { MOVEMENT_REASON_LABELS } from '@/models/labels';
import type { Conflict } from '@/models/movements/conflicts';
import { findPairedMovement, isStay, type History, type MovementDraft } from '@/models/movements/history';
import { getPlaceName } from '@/models/movements/movementText';
import type { MovementType, Place } from '@/models/records';
import { groupBy } from '@/utils/collections';
import { formatDuration, formatRelativeDateTime } from '@/utils/dateFormat';
import { toDateString } from '@/utils/dates';

export interface TimelineItem {
  readonly id: string;
  readonly type: MovementType;
  readonly title: string;
  readonly subtitle: string;
  /** "From …" or "To …". */
  readonly counterpartText: string | null;
  readonly note: string | null;
  /** Set on the exit of a finished stay and on the entry of the current one. */
  readonly stayLength: string | null;
  /** Whether the adjacent item, older for an exit and newer for an entry, belongs to the same stay. */
  readonly isStayComplete: boolean;
  readonly needsReview: boolean;
}

function formatCurrentStayLength(entry: MovementDraft, now: Date): string {
  const hasStartedBeforeToday = toDateString(new Date(entry.at)) < toDateString(now);
  return hasStartedBeforeToday ? `Now · ${formatDuration(entry.at, now)}` : 'Now';
}

/** Returns one item for each movement of `history`, newest first. */
export function buildTimeline(
  history: History,
  conflicts: readonly Conflict[],
  places: readonly Place[],
  now: Date,
): TimelineItem[] {
  const transfers = groupBy(history, ({ transferId }) => transferId);
  const conflictingIds = new Set(conflicts.flatMap(({ previous, movement }) => [previous?.id, movement.id]));

  function getStayLength(movement: MovementDraft, previous: MovementDraft | undefined): string | null {
    if (previous && isStay(previous, movement)) return formatDuration(previous.at, movement.at);
    return movement.type === 'entry' && movement === history.at(-1)
      ? formatCurrentStayLength(movement, now)
      : null;
  }

  function buildItem(movement: MovementDraft, index: number): TimelineItem {
    const isEntry = movement.type === 'entry';
    const pairedMovement = findPairedMovement(transfers.get(movement.transferId) ?? [], movement);
    const counterpart = pairedMovement ? getPlaceName(places, pairedMovement.placeId) : movement.counterpart;
    return {
      id: movement.id,
      type: movement.type,
      title: `${isEntry ? 'Entered' : 'Left'} ${getPlaceName(places, movement.placeId)}`,
      subtitle: `${formatRelativeDateTime(movement.at, now)} · ${MOVEMENT_REASON_LABELS[movement.reason]}`,
      counterpartText: counterpart && `${isEntry ? 'From' : 'To'} ${counterpart}`,
      // Both halves of a transfer hold the same note.
      note: pairedMovement && !isEntry ? null : movement.note,
      stayLength: getStayLength(movement, history[index - 1]),
      isStayComplete: isStay(history[index - 1], movement) || isStay(movement, history[index + 1]),
      needsReview: conflictingIds.has(movement.id),
    };
  }

  return history.map(buildItem).reverse();
}

import type { MovementMode } from '@/models/movements/drafts';
import type { Timestamp } from '@/utils/dates';

export type MovementRoutes = {
  MovementForm: {
    horseIds: string[];
    mode: MovementMode;
    /** The place of an entry or an exit, or the destination of a move. */
    placeId?: string;
    at?: Timestamp;
    /** The form was opened from another movement form, and returns to it after saving. */
    isQuickFix?: boolean;
  };
  MovementEdit: { movementId: string };
  /** Adds the movement that is missing before `nextMovementId`. */
  MovementRepair: { nextMovementId: string };
};

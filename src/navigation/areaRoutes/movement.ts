export type MovementRoutes = {
  MovementForm: {
    horseIds: string[];
    mode: 'entry' | 'exit' | 'move';
    /** The place of an entry or an exit, or the destination of a move. */ placeId?: string;
  };
  MovementEdit: { movementId: string };
};

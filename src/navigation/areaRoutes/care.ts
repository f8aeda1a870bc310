import type { CareKind } from '@/models/records';

export type CareRoutes = {
  CareForm: {
    horseIds: string[];
    kind?: CareKind;
    /** The health act that saving completes. */
    plannedActId?: string;
  };
  CareEdit: { careActId: string };
};

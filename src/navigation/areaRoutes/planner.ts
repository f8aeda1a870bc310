import type { DateString } from '@/utils/dates';

export type PlannerRoutes = {
  PlannedActDetail: { plannedActId: string };
  PlannedActForm: { horseIds?: string[]; day?: DateString } | undefined;
  PlannedActEdit: { plannedActId: string };
  PlannerHistory: undefined;
};

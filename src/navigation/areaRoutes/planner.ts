export type PlannerRoutes = {
  PlannedActDetail: { plannedActId: string };
};

export type PrescriptionRoutes = {
  PrescriptionDetail: { prescriptionId: string };
};

export type PrescriptionRoutes = {
  PrescriptionDetail: { prescriptionId: string };
  PrescriptionForm: { horseIds: string[] };
  PrescriptionEdit: { prescriptionId: string };
  PageViewer: { pageKeys: string[]; initialIndex?: number };
};

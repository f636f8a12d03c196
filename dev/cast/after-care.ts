import {
  familyRecordRoutes,
  visitReportRoutes,
  type FamilyTag,
  type SentVisitReport,
  type VisitChip,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import { upload } from './media';

interface ReportDetails {
  chips?: VisitChip[];
  note?: string;
  photos?: Uint8Array[];
}

export async function sendVisitReport(
  caregiver: Visitor,
  { id }: { id: string },
  { chips = ['ate_well', 'cheerful'], note, photos = [] }: ReportDetails = {}
): Promise<SentVisitReport> {
  const uploads = await Promise.all(photos.map((photo) => upload(caregiver, 'visit_photo', photo)));
  const body = { chips, note, photoIds: uploads.map((uploaded) => uploaded.id) };
  const { report } = await caregiver.call(visitReportRoutes.send, { params: { id }, body });
  if (!report) throw new Error('The server kept no visit report.');
  return report;
}

/** Answers "Would you work here again?". */
export function answerAboutFamily(
  caregiver: Visitor,
  { id }: { id: string },
  wouldReturn = true,
  tags: FamilyTag[] = []
): Promise<void> {
  return caregiver.call(familyRecordRoutes.answer, { params: { id }, body: { wouldReturn, tags } });
}

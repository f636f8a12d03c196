import {
  memberFileRoutes,
  memberOperatorRoutes,
  reportRoutes,
  supportRoutes,
  type ContentRule,
  type ReportKind,
  type ReportReason,
} from '@tendnest/shared';
import type { Visitor } from '../http';

export function report(
  member: Visitor,
  kind: ReportKind | 'ad',
  subjectId: string,
  complaint: { reason?: ReportReason; details?: string } = {}
): Promise<{ id: string }> {
  return member.call(reportRoutes.file, {
    body: { kind, subjectId, reason: 'abusive', ...complaint },
  });
}

export function removeReported(
  operator: Visitor,
  { id }: { id: string },
  rule: ContentRule = 'abusive'
): Promise<void> {
  const body = { rule, reason: 'It breaks our rules.' };
  return operator.call(reportRoutes.remove, { params: { id }, body });
}

export function suspendMember(operator: Visitor, { id }: { id: string }): Promise<void> {
  const body = { reason: 'We are looking into reports about your conduct.' };
  return operator.call(memberOperatorRoutes.suspend, { params: { id }, body });
}

export function writeToSupport(
  member: Visitor,
  text = 'Can I get one receipt for the whole month?'
): Promise<{ id: string }> {
  return member.call(supportRoutes.write, { body: { text } });
}

export function answerSupport(
  operator: Visitor,
  { id }: { id: string },
  answer = 'Yes. Open Settings, then Statements.'
): Promise<void> {
  return operator.call(supportRoutes.close, { params: { id }, body: { answer } });
}

export function writeToMember(
  operator: Visitor,
  { id }: { id: string },
  text: string
): Promise<{ id: string }> {
  return operator.call(supportRoutes.sendLetter, { params: { id }, body: { text } });
}

export function replyToSupport(
  member: Visitor,
  { id }: { id: string },
  text: string
): Promise<{ id: string }> {
  return member.call(supportRoutes.write, { body: { text, replyTo: id } });
}

export function keepNote(
  operator: Visitor,
  { id }: { id: string },
  text: string
): Promise<{ id: string }> {
  return operator.call(memberFileRoutes.addNote, { params: { id }, body: { text } });
}

import { careTypeNames, jobKindNames, type JobSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, Column, IconTile, Ornament, Row, Text } from '@/components';
import { useMoney } from '@/services';

export function JobHeading({ job, large }: { job: JobSummary; large?: boolean }): ReactElement {
  const { rate } = useMoney();
  const size = large ? 52 : 44;
  const kinds = [careTypeNames[job.careType], jobKindNames[job.kind]];
  const sort = job.urgent ? 'Urgent' : kinds.filter((kind) => kind !== job.title).join(' · ');
  return (
    <Row gap={12}>
      <Ornament>
        {job.urgent ? (
          <IconTile icon="flash" tone="urgent" size={size} />
        ) : (
          <CareTypeTile careType={job.careType} size={size} />
        )}
      </Ornament>
      <Column gap={0} grow>
        <Text variant={large ? 'heading' : 'strong'}>{job.title}</Text>
        <Text variant="small">
          {sort} · <Text variant="label">{rate(job.rate)}</Text>
        </Text>
      </Column>
    </Row>
  );
}

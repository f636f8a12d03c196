import type { OwnJobDetail } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Column, Notice, Pill, Row, Sheet, Text } from '@/components';
import { jobStatusPill } from '../jobWords';
import { CostCard } from './CostCard';
import { JobOverview } from './JobOverview';
import { WithoutCare } from './SessionDates';

export function OwnJobHeader({ job }: { job: OwnJobDetail }): ReactElement {
  const [showsDetails, setShowsDetails] = useState(false);
  const { description, quote, timeZone, removed } = job;
  return (
    <Column gap={16}>
      {removed && (
        <Notice tone="error" title="This job was taken down">
          Its text was reported, and removed after a review.
        </Notice>
      )}
      <JobOverview job={job}>
        <Row wrap justify="space-between">
          <Pill {...jobStatusPill(job)} />
          <Button
            variant="quiet"
            compact
            label="Details and cost"
            onPress={() => setShowsDetails(true)}
          />
        </Row>
      </JobOverview>
      <WithoutCare quote={quote} timeZone={timeZone} />
      <Text variant="subheading" role="heading">
        {job.direct ? 'Caregiver' : 'Applicants'}
      </Text>
      <Sheet visible={showsDetails} title={job.title} onClose={() => setShowsDetails(false)}>
        {description !== '' && <Text>{description}</Text>}
        {quote.sessions.length > 0 ? (
          <CostCard quote={quote} timeZone={timeZone} />
        ) : (
          <Text colour="secondary">No sessions are left to start.</Text>
        )}
      </Sheet>
    </Column>
  );
}

import { careTypeNames } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Icon, IconTile, Row, Text } from '@/components';
import { whenText } from '@/features/jobs';
import { useStack } from '@/navigation';
import { useQuickCareAlerts } from '@/services/api/endpoints/quickCare';

/** The most pressing quick-care request that this caregiver was alerted to; nothing without one. */
export function UrgentJobBanner(): ReactElement | null {
  const { navigate } = useStack();
  const [job, ...others] = useQuickCareAlerts().data?.items ?? [];
  if (!job) return null;
  return (
    <Card tone="urgent" onPress={() => navigate('QuickCareOffer', { jobId: job.id })}>
      <Row gap={12}>
        <IconTile icon="flash" tone="urgent" solid />
        <Column gap={0} grow>
          <Text variant="strong" colour="urgent">
            {careTypeNames[job.careType]} needed near you
          </Text>
          <Text variant="small">
            {whenText(job)}
            {others.length > 0 && ` · and ${others.length} more`}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} colour="urgent" />
      </Row>
    </Card>
  );
}

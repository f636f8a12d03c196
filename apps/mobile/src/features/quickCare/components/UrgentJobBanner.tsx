import { careTypeNames } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Icon, Pinned, Tappable, Text } from '@/components';
import { whenText } from '@/features/jobs';
import { useLeadsTo, useStack } from '@/navigation';
import { useNow } from '@/services';
import { useQuickCareAlerts } from '@/services/api/endpoints/quickCare';
import { GUTTER, themed } from '@/theme';

/** The most pressing quick-care request that this caregiver was alerted to; nothing without one. */
export function UrgentJobBanner(): ReactElement | null {
  const styles = useStyles();
  const { navigate } = useStack();
  const now = useNow();
  const [job, ...others] = useQuickCareAlerts().data?.items ?? [];
  useLeadsTo(job && ['QuickCareOffer', { jobId: job.id }]);
  if (!job) return null;
  return (
    <Tappable style={styles.banner} onPress={() => navigate('QuickCareOffer', { jobId: job.id })}>
      <Icon name="flash" colour="onAction" />
      <Pinned>
        <Column gap={0} grow>
          <Text variant="strong" colour="onAction">
            {careTypeNames[job.careType]} needed near you
          </Text>
          <Text variant="small" colour="onAction">
            {whenText(job, now)}
            {others.length > 0 && ` · and ${others.length} more`}
          </Text>
        </Column>
      </Pinned>
      <Icon name="chevron-forward" size={18} colour="onAction" />
    </Tappable>
  );
}

const useStyles = themed((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: colours.urgent,
  },
}));

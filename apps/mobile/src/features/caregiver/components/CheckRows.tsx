import type { OwnCaregiverProfileReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useNow } from '@/services';
import { claimStatusLook } from '../claimStatus';
import { checkWords, claimsBehind, PERSONAL_CHECKS } from '../personalChecks';

/** Identity and the background report, each with where it stands. */
export function CheckRows({ profile }: { profile: OwnCaregiverProfileReply }): ReactElement {
  const { navigate } = useStack();
  const now = useNow();
  return (
    <RowGroup>
      {PERSONAL_CHECKS.map((check) => {
        const { icon, title, todo } = checkWords[check];
        const [claim] = claimsBehind(check, profile);
        return (
          <ItemRow
            key={check}
            icon={icon}
            tone={claim ? 'action' : 'neutral'}
            title={title}
            subtitle={claim ? claimStatusLook(claim, now).pill.label : todo}
            onPress={() => navigate('MyCheck', { check })}
          />
        );
      })}
    </RowGroup>
  );
}

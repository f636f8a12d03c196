import { countText, firstNameOf, monthsText, type CaregiverProfileReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Fact, ItemRow, RowGroup, Section } from '@/components';
import { checksOf } from '../checks';
import { CheckSheet } from './CheckSheet';

/** Everything that we have checked, in one place, and what we have not. */
export function Checks({ profile }: { profile: CaregiverProfileReply }): ReactElement {
  const { yearsExperience, verifiedMonths, identity, backgroundReport } = profile;
  const [openId, setOpenId] = useState<string>();
  const name = firstNameOf(profile);
  const checks = checksOf(profile);
  const open = checks.find(({ id }) => id === openId);
  const stated = yearsExperience === 0 ? 'under a year' : countText(yearsExperience, 'year');
  const verified = verifiedMonths === 0 ? 'none of it yet' : monthsText(verifiedMonths);
  return (
    <Section
      title="Checks and experience"
      hint={`${name} states ${stated} of experience. We have verified ${verified}.`}
    >
      <RowGroup>
        {checks.map(({ id, icon, title, summary, checkedOn }) => (
          <ItemRow
            key={id}
            icon={checkedOn ? icon : 'time-outline'}
            tone={checkedOn ? 'success' : 'warning'}
            title={title}
            subtitle={checkedOn ? summary : 'Pending verification'}
            onPress={() => setOpenId(id)}
          />
        ))}
        {checks.length === 0 && (
          <ItemRow
            icon="shield-outline"
            tone="neutral"
            title="Nothing verified yet"
            subtitle={`This profile is in ${name}'s own words.`}
          />
        )}
      </RowGroup>
      <Fact icon="information-circle-outline">
        {!identity && `We haven't matched this profile to a photo ID. `}
        {backgroundReport
          ? `We read the background report that ${name} obtained. We did not run it.`
          : "Tendnest doesn't check criminal records."}
      </Fact>
      {open && (
        <CheckSheet
          check={open}
          name={name}
          hasReport={Boolean(backgroundReport)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Section>
  );
}

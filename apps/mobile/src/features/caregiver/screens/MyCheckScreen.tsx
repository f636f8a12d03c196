import type { ReactElement } from 'react';
import { Button, Card, Fact, Loaded, Screen, Section, Text } from '@/components';
import type { PropsOf } from '@/navigation';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { ClaimCard } from '../components/ClaimCard';
import { checkWords, claimsBehind } from '../personalChecks';

export function MyCheckScreen({ route, navigation }: PropsOf<'MyCheck'>): ReactElement {
  const { check } = route.params;
  const { title, todo, intro, facts } = checkWords[check];
  const profile = useMyProfile();
  const isUnsent = profile.data && claimsBehind(check, profile.data).length === 0;
  const start =
    check === 'identity' && profile.data?.photos.length === 0 ? (
      <Button
        label="Add a profile photo first"
        onPress={() => navigation.navigate('ProfileStep', { step: 'photos' })}
      />
    ) : (
      <Button label={todo} onPress={() => navigation.navigate('EditClaim', { kind: check })} />
    );
  return (
    <Screen title={title} footer={isUnsent ? start : undefined}>
      <Loaded query={profile}>
        {(loaded) => (
          <>
            <Text colour="secondary">{intro}</Text>
            {claimsBehind(check, loaded).map((claim) => (
              <ClaimCard key={claim.id} claim={claim} />
            ))}
            <Section title="How it works">
              <Card>
                {facts.map(([icon, fact]) => (
                  <Fact key={fact} icon={icon}>
                    {fact}
                  </Fact>
                ))}
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

import {
  firstNameOf,
  languageNames,
  radiusText,
  traitNames,
  type CaregiverProfileReply,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, Divider, Fact, Pill, Row, Section, Text } from '@/components';
import { useDistanceUnit } from '@/services';

const LONG_BIO = 480;
const OPENING_LINES = 7;

export function About({ profile }: { profile: CaregiverProfileReply }): ReactElement {
  const unit = useDistanceUnit();
  const { bio, personality, languages, nonSmoker, hasCar, radiusKm, town } = profile;
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded = bio.length > LONG_BIO && !isUnfolded;
  return (
    <Section title={`About ${firstNameOf(profile)}`}>
      <Card>
        <Column gap={0}>
          <Text numberOfLines={isFolded ? OPENING_LINES : undefined}>{bio}</Text>
          {isFolded && (
            <Row>
              <Button variant="quiet" compact label="Read more" onPress={() => setUnfolded(true)} />
            </Row>
          )}
        </Column>
        {personality.length > 0 && (
          <Row wrap gap={6}>
            {personality.map((trait) => (
              <Pill key={trait} label={traitNames[trait]} tone="action" />
            ))}
          </Row>
        )}
        <Divider />
        <Column gap={8}>
          <Fact icon="language-outline">
            Speaks {languages.map((code) => languageNames[code]).join(', ')}
          </Fact>
          <Fact icon="navigate-outline">
            Travels up to {radiusText(radiusKm, unit)} from {town}
          </Fact>
          {nonSmoker && <Fact icon="leaf-outline">Non-smoker</Fact>}
          {hasCar && <Fact icon="car-outline">Has a car</Fact>}
        </Column>
      </Card>
    </Section>
  );
}

import { firstNameOf, monthText, type CaregiverProfileReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, FirstFew, IconTile, Ornament, Row, Section, Text } from '@/components';

export function References({ profile }: { profile: CaregiverProfileReply }): ReactElement | null {
  const given = profile.claims.flatMap(({ id, title, referenceWords }) =>
    referenceWords ? { id, title, ...referenceWords } : []
  );
  if (given.length === 0) return null;
  return (
    <Section
      title="References"
      hint={`From people whom ${firstNameOf(profile)} named. They don't count towards the stars.`}
    >
      <FirstFew noun="reference">
        {given.map(({ id, title, text, signedAs, givenOn }) => (
          <Card key={id}>
            <Text>“{text}”</Text>
            <Row gap={10}>
              <Ornament>
                <IconTile icon="mail-open-outline" tone="violet" size={32} />
              </Ornament>
              <Column gap={0} grow>
                <Text variant="label">{signedAs || 'A reference'}</Text>
                <Text variant="caption">
                  {title} · {monthText(givenOn)}
                </Text>
              </Column>
            </Row>
          </Card>
        ))}
      </FirstFew>
    </Section>
  );
}

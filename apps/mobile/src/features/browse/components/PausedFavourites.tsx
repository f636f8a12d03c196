import type { Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, Card, Row, Section, Text } from '@/components';
import { FavouriteButton } from './FavouriteButton';

export function PausedFavourites({ people }: { people: Person[] }): ReactElement {
  return (
    <Section
      title="Not taking new work"
      hint="They have paused their profiles, and return to your list when they take work again."
    >
      <Card>
        {people.map((person) => (
          <Row key={person.id} gap={12}>
            <Avatar person={person} />
            <Text variant="strong" grow>
              {person.displayName}
            </Text>
            <FavouriteButton caregiver={person} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

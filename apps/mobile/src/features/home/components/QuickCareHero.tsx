import type { ReactElement } from 'react';
import { Button, Column, Hero, Row, Text } from '@/components';
import { useLink } from '@/navigation';
import { haptics } from '@/services';

export function QuickCareHero(): ReactElement {
  const open = useLink('QuickCare');
  return (
    <Hero>
      <Column gap={4}>
        <Text variant="title" colour="onHero">
          Need someone today?
        </Text>
        <Text colour="onHeroSoft">
          We alert caregivers near you who are free. The first to accept is booked.
        </Text>
      </Column>
      <Row>
        <Button
          variant="onHero"
          icon="flash"
          label="Quick care"
          onPress={() => {
            haptics.tap();
            open();
          }}
        />
      </Row>
    </Hero>
  );
}

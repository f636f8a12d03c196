import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Hero, Row, Text } from '@/components';
import { useLink } from '@/navigation';
import { haptics } from '@/services';

const QUESTION = 'Need someone today?';

/** `compact` keeps it in sight without pushing down what needs an answer. */
export function QuickCareHero({ compact }: { compact: boolean }): ReactElement {
  const follow = useLink('QuickCare');
  function open(): void {
    haptics.tap();
    follow();
  }
  if (compact) {
    return (
      <Card>
        <Row wrap>
          <Text variant="strong" style={styles.question}>
            {QUESTION}
          </Text>
          <Button compact icon="flash" label="Quick care" onPress={open} />
        </Row>
      </Card>
    );
  }
  return (
    <Hero>
      <Column gap={4}>
        <Text variant="title" colour="onHero">
          {QUESTION}
        </Text>
        <Text colour="onHeroSoft">
          We alert caregivers near you who are free. The first to accept is booked.
        </Text>
      </Column>
      <Row>
        <Button variant="onHero" icon="flash" label="Quick care" onPress={open} />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, flexBasis: 120 } });

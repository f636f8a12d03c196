import type { Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, confirm, Row, Text, toast } from '@/components';
import { useUnblock } from '@/services/api/endpoints/accounts';

export function BlockedPerson({ person }: { person: Person }): ReactElement {
  const { id, displayName } = person;
  const unblock = useUnblock();

  async function askToUnblock(): Promise<void> {
    const isSure = await confirm({
      title: `Unblock ${displayName}?`,
      message:
        'They will be able to find and message you again. Cancelled sessions stay cancelled.',
      confirmLabel: 'Unblock',
    });
    if (!isSure) return;
    await unblock
      .mutateAsync({ params: { id } })
      .then(() => toast.success(`${displayName} is unblocked.`), toast.error);
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Row gap={12} style={styles.person}>
          <Avatar person={person} />
          <Text variant="strong">{displayName}</Text>
        </Row>
        <Button
          variant="quiet"
          compact
          label="Unblock"
          spokenLabel={`Unblock ${displayName}`}
          busy={unblock.isPending}
          onPress={askToUnblock}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ person: { maxWidth: '100%' } });

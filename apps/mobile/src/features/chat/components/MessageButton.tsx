import type { ReactElement } from 'react';
import { Button } from '@/components';
import { useStack } from '@/navigation';

export function MessageButton({ personId }: { personId: string }): ReactElement {
  const { navigate } = useStack();
  return (
    <Button
      variant="secondary"
      grow
      label="Message"
      onPress={() => navigate('Chat', { personId })}
    />
  );
}

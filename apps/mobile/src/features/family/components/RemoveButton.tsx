import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, confirm, toast } from '@/components';

interface Props {
  label: string;
  subject: { id: string; name: string };
  /** What is lost, for the question that comes first. */
  consequence: string;
  removal: UseMutationResult<void, Error, { params: { id: string } }>;
  onRemoved: () => void;
}

export function RemoveButton({
  label,
  subject: { id, name },
  consequence,
  removal,
  onRemoved,
}: Props): ReactElement {
  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: consequence,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) await removal.mutateAsync({ params: { id } }).then(onRemoved, toast.error);
  }

  return (
    <Button variant="danger" compact label={label} busy={removal.isPending} onPress={remove} />
  );
}

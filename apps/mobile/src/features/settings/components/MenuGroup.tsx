import type { ReactElement, ReactNode } from 'react';
import { Column, RowGroup, Text } from '@/components';

export function MenuGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={8}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

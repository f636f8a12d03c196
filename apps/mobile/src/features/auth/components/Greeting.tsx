import type { ReactElement, ReactNode } from 'react';
import { Column, IconTile, Logo, Text, type Glyph } from '@/components';
import { useIsRoomy } from '../useIsRoomy';

interface Props {
  /** Without one, the logo shows. */
  icon?: Glyph;
  title: string;
  children: ReactNode;
}

export function Greeting({ icon, title, children }: Props): ReactElement {
  const isRoomy = useIsRoomy();
  return (
    <Column gap={16}>
      {isRoomy && (icon ? <IconTile icon={icon} size={52} solid /> : <Logo size={52} />)}
      <Column gap={4}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text colour="secondary">{children}</Text>
      </Column>
    </Column>
  );
}

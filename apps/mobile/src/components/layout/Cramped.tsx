import type { ReactElement, ReactNode } from 'react';
import { useIsCramped } from '@/theme';
import { Column, Row } from './Layout';

/** An icon beside words, which gives up its room where large text needs it. */
export function Ornament({ children }: { children: ReactNode }): ReactNode {
  return useIsCramped() ? null : children;
}

interface Props {
  face: ReactElement;
  align?: 'center' | 'flex-start';
  /** Between the lines of words. */
  gap?: number;
  children: ReactNode;
}

/** A face with words beside it, or under it where large text needs the whole width. */
export function FaceRow({ face, align = 'center', gap = 0, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  const Frame = isCramped ? Column : Row;
  return (
    <Frame gap={isCramped ? 8 : 12} align={isCramped ? 'stretch' : align}>
      {face}
      <Column gap={gap} grow={!isCramped}>
        {children}
      </Column>
    </Frame>
  );
}

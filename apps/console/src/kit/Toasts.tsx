import { SECOND_MS } from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

interface Notice {
  text: string;
  tone: 'success' | 'warning' | 'error';
}

const SHOWN_MS = { success: 3 * SECOND_MS, warning: 8 * SECOND_MS, error: 8 * SECOND_MS };

const useNotice = create<{ notice?: Notice }>(() => ({}));

export function toast(text: string, tone: Notice['tone'] = 'success'): void {
  useNotice.setState({ notice: { text, tone } });
}

export function Toasts(): ReactElement {
  const { notice } = useNotice();
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      () => useNotice.setState({ notice: undefined }),
      SHOWN_MS[notice.tone]
    );
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <div role="status">
      {notice && (
        <p className="toast" data-tone={notice.tone}>
          {notice.text}
        </p>
      )}
    </div>
  );
}

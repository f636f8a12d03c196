import { operatorRoutes, type Page } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Navigate, NavLink, Route, Routes } from 'react-router';
import { call, forgetSignIn, useSignIn } from '@/api/client';
import { Button, useRead, type ConsolePage } from '@/kit';
import { Toasts } from '@/kit/Toasts';
import { Brand } from './Brand';
import { EnrolButton } from './EnrolButton';
import { PauseBanner } from './PauseBanner';
import { SignIn } from './SignIn';
import { SignInCover } from './SignInCover';
import './workspace.css';

const GROUPS: ConsolePage['group'][] = [undefined, 'Queues', 'Look up', 'Manage'];

const pages = Object.values(
  import.meta.glob<ConsolePage>('../pages/*/page.tsx', { eager: true, import: 'page' })
).toSorted((a, b) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || a.order - b.order);

const MOST_COUNTED = 20;

function Waiting({ queue }: Required<Pick<ConsolePage, 'queue'>>): ReactElement | null {
  const { data } = useRead(queue, { query: { limit: MOST_COUNTED } });
  const { items = [], nextCursor } = (data ?? {}) as Partial<Page<unknown>>;
  if (items.length === 0) return null;
  const count = `${items.length}${nextCursor ? '+' : ''}`;
  return (
    <span className="count" role="img" aria-label={`${count} waiting`}>
      {count}
    </span>
  );
}

function Sidebar(): ReactElement {
  const { data: operator } = useRead(operatorRoutes.me);
  return (
    <nav className="sidebar">
      <Brand />
      {GROUPS.map((name) => (
        <div key={name ?? 'top'}>
          {name && <h3>{name}</h3>}
          {pages
            .filter(({ group }) => group === name)
            .map(({ path, title, queue }) => (
              <NavLink key={path} to={path}>
                {title}
                {queue && <Waiting queue={queue} />}
              </NavLink>
            ))}
        </div>
      ))}
      <footer className="stack tight">
        <strong>{operator?.name}</strong>
        {operator && !operator.hasSecondFactor && <EnrolButton />}
        <Button onClick={() => call(operatorRoutes.signOut).then(forgetSignIn, forgetSignIn)}>
          Sign out
        </Button>
      </footer>
    </nav>
  );
}

export function Console(): ReactElement {
  const { accessToken, keepsForm } = useSignIn();
  if (!accessToken && !keepsForm) return <SignIn />;
  return (
    <div className="console">
      <Sidebar />
      <div className="workspace">
        <PauseBanner />
        <main>
          <Routes>
            {pages.map(({ path, Component }) => (
              <Route key={path} path={path} element={<Component />} />
            ))}
            <Route path="*" element={pages[0] && <Navigate to={pages[0].path} replace />} />
          </Routes>
        </main>
      </div>
      <Toasts />
      {keepsForm && <SignInCover />}
    </div>
  );
}

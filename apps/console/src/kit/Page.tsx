import type { Route, Tone } from '@tendnest/shared';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Button } from './Button';

/** What each pages/<name>/page.tsx exports as `page`. */
export interface ConsolePage {
  path: `/${string}`;
  title: string;
  /** Without one, the page stands above the groups. */
  group?: 'Queues' | 'Look up' | 'Manage';
  /** Lower comes first in its group. */
  order: number;
  /** The paged route of what is waiting, which the sidebar counts. */
  queue?: Route;
  Component: ComponentType;
}

interface Titled {
  title: string;
  children: ReactNode;
}

interface PageProps extends Titled {
  hint: string;
  /** Filters and buttons above the content. */
  tools?: ReactNode;
  /** A DetailPanel beside the content. */
  panel?: ReactNode;
}

export function Page({ title, hint, tools, panel, children }: PageProps): ReactElement {
  return (
    <>
      <title>{`${title} · Tendnest console`}</title>
      <div className="page">
        <header>
          <h1>{title}</h1>
          <p className="secondary">{hint}</p>
        </header>
        {tools && <div className="row spread">{tools}</div>}
        {children}
      </div>
      {panel}
    </>
  );
}

interface DetailPanelProps extends Titled {
  onClose(): void;
  /** Buttons pinned to the foot. */
  actions?: ReactNode;
  wide?: boolean;
}

export function DetailPanel({
  title,
  onClose,
  actions,
  wide,
  children,
}: DetailPanelProps): ReactElement {
  return (
    <section className={wide ? 'panel wide' : 'panel'} aria-label={title}>
      <header>
        <h2>{title}</h2>
        <Button look="quiet" shortcut="Escape" onClick={onClose}>
          Close
        </Button>
      </header>
      <div className="panel-body" tabIndex={0}>
        {children}
      </div>
      {actions && <footer className="row">{actions}</footer>}
    </section>
  );
}

export function Section({ title, children }: Titled): ReactElement {
  return (
    <section className="stack tight">
      <h3>{title}</h3>
      {children}
    </section>
  );
}

/** Label and value rows. An entry with no value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </Fragment>
        ))}
    </dl>
  );
}

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <span className="pill" style={{ color: `var(--${tone})`, background: `var(--${tone}Tint)` }}>
      {children}
    </span>
  );
}

export function MemberLink({ id, displayName }: { id: string; displayName: string }): ReactElement {
  return <Link to={`/members?id=${id}`}>{displayName}</Link>;
}

/** A member's own words, with their line breaks. */
export function Quote({ children }: { children: ReactNode }): ReactElement {
  return <blockquote>{children}</blockquote>;
}

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ShowMore } from './ShowMore';
import { Loaded } from './States';
import { useShortcut } from './useShortcut';

interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  numeric?: boolean;
}

interface TableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  isSelected?(row: Row): boolean;
  /** Lets a row be opened by click, by Enter, and by J and K. */
  onSelect?(row: Row): void;
}

const reveal = (row: HTMLElement | null): void => void row?.scrollIntoView({ block: 'nearest' });

export function Table<Row>({ rows, columns, isSelected, onSelect }: TableProps<Row>): ReactElement {
  const selected = isSelected ? rows.findIndex(isSelected) : -1;
  const step = (by: number) => (): void => {
    const row = rows[selected + by];
    if (row) onSelect?.(row);
  };
  useShortcut(onSelect && 'j', step(1));
  useShortcut(onSelect && 'k', step(-1));

  return (
    <table>
      <thead>
        <tr>
          {columns.map(({ title, numeric }) => (
            <th key={title} data-numeric={numeric}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr
            key={index}
            ref={index === selected ? reveal : undefined}
            aria-current={index === selected}
            tabIndex={onSelect && 0}
            onClick={() => onSelect?.(row)}
            onKeyDown={({ key }) => key === 'Enter' && onSelect?.(row)}
          >
            {columns.map(({ title, cell, numeric }) => (
              <td key={title} data-numeric={numeric}>
                {cell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface PagedTableProps<Row> extends Omit<TableProps<Row>, 'rows'> {
  list: UseInfiniteQueryResult<Row[]>;
  empty: ReactNode;
}

export function PagedTable<Row>({ list, empty, ...table }: PagedTableProps<Row>): ReactElement {
  return (
    <>
      <div className="card flush">
        <Loaded query={list}>
          {(rows) => (rows.length > 0 ? <Table rows={rows} {...table} /> : empty)}
        </Loaded>
      </div>
      <div className="row spread">
        {table.onSelect && Boolean(list.data?.length) && (
          <p className="caption">
            <kbd>J</kbd> opens the next row, <kbd>K</kbd> the one before.
          </p>
        )}
        <ShowMore list={list} />
      </div>
    </>
  );
}

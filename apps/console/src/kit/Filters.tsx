import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Button } from './Button';

/** State kept in the address, so that a selection or a filter can be linked to and reloaded. */
export function useAddressValue(name: string): [string | undefined, (value?: string) => void] {
  const [params, setParams] = useSearchParams();
  function setValue(value?: string): void {
    // The router's own copy lags when two values are set in one event.
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return [params.get(name) ?? undefined, setValue];
}

interface TabsProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: string;
  onChange(value: Value): void;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  return (
    <div className="tabs" role="group" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {options[option]}
        </button>
      ))}
    </div>
  );
}

interface DayBoxProps {
  label: string;
  value: string;
  onChange(day: string): void;
}

/** A day that is only partly typed changes nothing. */
export function DayBox({ label, value, onChange }: DayBoxProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  return (
    <label className="row">
      {label}
      <input
        type="date"
        required
        min="2000-01-01"
        max="2999-12-31"
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setTyped(undefined)}
      />
    </label>
  );
}

interface SearchBoxProps {
  label: string;
  value?: string;
  onSearch(text: string): void;
}

export function SearchBox({ label, value, onSearch }: SearchBoxProps): ReactElement {
  return (
    <form
      className="search"
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        onSearch(String(new FormData(event.currentTarget).get('text')).trim());
        // Moving the focus out of the field lets J and K reach the results.
        event.currentTarget.querySelector('button')?.focus();
      }}
    >
      <input
        key={value}
        type="search"
        name="text"
        aria-label={label}
        placeholder={label}
        defaultValue={value}
      />
      <Button type="submit">Search</Button>
    </form>
  );
}

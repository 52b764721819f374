import type { ReactElement } from 'react';

interface SelectorsProps {
  options: Record<string, readonly string[]>;
  /** A selector without an entry shows its first option. */
  selectedValues: Record<string, string>;
  onSelect: (name: string, value: string) => void;
}

export function Selectors({ options, selectedValues, onSelect }: SelectorsProps): ReactElement[] {
  return Object.entries(options).map(([name, values]) => (
    <label key={name}>
      {name}
      <select
        value={selectedValues[name] ?? values[0]}
        onChange={(event) => onSelect(name, event.target.value)}
      >
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  ));
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type PreviewControls, previewControls } from '../preview-controls';

/** The names of the controls whose value has the type `Value`. */
type ControlName<Value> = {
  [Name in keyof PreviewControls]: PreviewControls[Name] extends Value ? Name : never;
}[keyof PreviewControls];

export function Checkbox({ name, label }: { name: ControlName<boolean>; label: string }): ReactElement {
  const isChecked = useStore(previewControls, (controls) => controls[name]);

  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => previewControls.setState({ [name]: !isChecked })} />
    </label>
  );
}

type SliderProps = { name: ControlName<number>; label: string; unit: string; min: number; max: number };

export function Slider({ name, label, unit, min, max }: SliderProps): ReactElement {
  const value = useStore(previewControls, (controls) => controls[name]);

  return (
    <label>
      {`${label} ${value}${unit}`}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={({ target }) => previewControls.setState({ [name]: target.valueAsNumber })}
      />
    </label>
  );
}

type SelectProps<Value> = {
  label: string;
  valuesByName: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
};

export function Select<Value>({ label, valuesByName, value, onChange }: SelectProps<Value>): ReactElement {
  const names = Object.keys(valuesByName);
  const selectedName = names.find((name) => JSON.stringify(valuesByName[name]) === JSON.stringify(value));

  function selectName(name: string): void {
    const selectedValue = valuesByName[name];
    if (selectedValue !== undefined) onChange(selectedValue);
  }

  return (
    <label>
      {label}
      <select value={selectedName} onChange={({ target }) => selectName(target.value)}>
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

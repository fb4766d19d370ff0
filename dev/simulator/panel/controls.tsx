import { type ReactNode, useId, useState } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface SectionProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Section({ title, isInitiallyOpen = false, children }: SectionProps): ReactNode {
  return (
    <details open={isInitiallyOpen}>
      <summary>{title}</summary>
      {children}
    </details>
  );
}

export function Row({ label, children }: { label: string; children: (id: string) => ReactNode }): ReactNode {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      {children(id)}
    </div>
  );
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <Row label={label}>
      {(id) => (
        <input
          id={id}
          type="checkbox"
          role="switch"
          checked={value}
          onChange={({ target }) => onChange(target.checked)}
        />
      )}
    </Row>
  );
}

interface SelectProps<Value extends string> extends ControlProps<Value> {
  /** The label of each value. */
  options: Record<Value, string>;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <Row label={label}>
      {(id) => (
        <select id={id} value={value} onChange={({ target }) => onChange(target.value as Value)}>
          {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ))}
        </select>
      )}
    </Row>
  );
}

interface SliderProps extends ControlProps<number> {
  min?: number;
  max?: number;
  unit?: string;
}

export function Slider({ label, value, min = 0, max = 100, unit = '%', onChange }: SliderProps): ReactNode {
  return (
    <Row label={label}>
      {(id) => (
        <>
          <input
            id={id}
            type="range"
            min={min}
            max={max}
            value={value}
            onChange={({ target }) => onChange(target.valueAsNumber)}
          />
          <span className="slider-value">
            {Math.round(value)}
            {unit}
          </span>
        </>
      )}
    </Row>
  );
}

interface NumberFieldProps extends ControlProps<number> {
  min: number;
  max: number;
}

/** Reports valid numbers only. Other text stays in the field, marked invalid, until it loses focus. */
export function NumberField({ label, value, min, max, onChange }: NumberFieldProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <Row label={label}>
      {(id) => (
        <input
          id={id}
          type="number"
          step="any"
          required
          min={min}
          max={max}
          value={draft ?? value}
          onBlur={() => setDraft(null)}
          onChange={({ target }) => {
            setDraft(target.value);
            if (target.validity.valid) onChange(target.valueAsNumber);
          }}
        />
      )}
    </Row>
  );
}

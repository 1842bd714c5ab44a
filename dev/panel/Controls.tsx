import { type ReactNode, useState } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  onPress(): unknown;
  isDisabled?: boolean;
  isPrimary?: boolean;
}

export function ActionButton({ label, onPress, isDisabled, isPrimary }: ActionButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleClick() {
    setErrorMessage(null);
    try {
      await onPress();
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <button
        className={isPrimary ? 'primary' : undefined}
        disabled={isDisabled}
        onClick={handleClick}
      >
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  labels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  value,
  labels,
  onChange,
}: ChoiceProps<Value>) {
  const isOption = (text: string): text is Value => text in labels;
  return (
    <label className="panel-row">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => isOption(target.value) && onChange(target.value)}
      >
        {Object.entries<string>(labels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

import {useActionState} from 'react';

interface ActionButtonProps {
  label: string;
  onClick: () => unknown;
}

/** Is disabled while `onClick` runs, and shows its error. */
export function ActionButton({label, onClick}: ActionButtonProps) {
  const [errorMessage, runAction, isRunning] = useActionState(async () => {
    try {
      await onClick();
      return null;
    } catch (error) {
      return String(error);
    }
  }, null);

  return (
    <form action={runAction}>
      <button disabled={isRunning}>{label}</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </form>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchRow({label, value, onChange}: ControlProps<boolean>) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ControlProps<Value> & {options: Value[]}) {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

import {useActionState, type ReactElement, type ReactNode} from 'react';

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
      {note && <p>{note}</p>}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  onClick: () => unknown;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** Is disabled while `onClick` runs, and shows its error. */
export function ActionButton({
  label,
  onClick,
  isPrimary,
  isDisabled,
}: ActionButtonProps): ReactElement {
  const [errorMessage, runAction, isPending] = useActionState(async () => {
    try {
      await onClick();
      return '';
    } catch (error) {
      return String(error);
    }
  }, '');
  return (
    <form action={runAction}>
      <button className={isPrimary ? 'primary' : undefined} disabled={isDisabled || isPending}>
        {isPending ? `${label}…` : label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </form>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        disabled={isDisabled}
        onChange={event => onChange(options[event.target.selectedIndex])}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

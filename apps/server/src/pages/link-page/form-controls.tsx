export type FieldValue = string | number | null | undefined;

interface FieldProps {
  label: string;
  name: string;
  value?: FieldValue;
}

export function TextField({
  label,
  name,
  value,
  ...attributes
}: FieldProps & { required?: boolean; placeholder?: string; autocomplete?: string }) {
  return (
    <label>
      {label}
      <input name={name} value={value ?? ''} dir="auto" autocomplete="off" {...attributes} />
    </label>
  );
}

export function NumberField({
  label,
  name,
  value,
  ...attributes
}: FieldProps & { min: number; max: number; required?: boolean; placeholder?: string }) {
  return (
    <label>
      {label}
      <input type="number" inputMode="numeric" name={name} value={value ?? ''} {...attributes} />
    </label>
  );
}

export function SelectField({
  label,
  name,
  value,
  optionLabels,
}: FieldProps & { optionLabels: Record<string, string> }) {
  return (
    <label>
      {label}
      <select name={name}>
        {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
          <option value={optionValue} selected={optionValue === value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Submits `1` when checked, which also serves as a count of one. */
export function CheckboxField({ label, name, value }: FieldProps) {
  return (
    <label class="checkbox">
      <input type="checkbox" name={name} value="1" checked={Boolean(value)} />
      {label}
    </label>
  );
}

export function HiddenFields({ fields }: { fields: Partial<Record<string, string | number>> }) {
  return (
    <>
      {Object.entries(fields).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
    </>
  );
}

import type { IconComponent } from '../images/icon';
import { ListRow } from '../layout/list-row';
import { SwitchIndicator } from './switch-indicator';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

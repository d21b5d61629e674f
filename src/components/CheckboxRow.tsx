import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'action' | 'card' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** `radio` is for one choice among several rows. */
  role?: keyof typeof INDICATOR_ICONS;
}

export function CheckboxRow({
  checked,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];

  return (
    <ListRow
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Icon
          name={checked ? icons.checked : icons.unchecked}
          size={26}
          color={checked ? 'accent' : 'textMuted'}
        />
      }
      {...rowProps}
    />
  );
}

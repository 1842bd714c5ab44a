import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

const ICONS_BY_ROLE = {
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
} as const;

interface SelectableRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role: keyof typeof ICONS_BY_ROLE;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableRow({ role, isSelected, onPress, ...row }: SelectableRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={row.title}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <ListRow
        {...row}
        trailing={
          <Icon
            name={ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected']}
            size={26}
            color={isSelected ? 'success' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}

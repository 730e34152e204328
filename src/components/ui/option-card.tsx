import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CheckMark } from '@/components/ui/check-mark';
import { IconTile } from '@/components/ui/icon-tile';
import { ROW_CLASS_NAME, RowText } from '@/components/ui/list-row';
import type { IconName } from '@/constants/icons';

type Props = {
  title: string;
  subtitle?: string;
  spokenTitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onSelect: () => void;
};

export function OptionCard({
  title,
  subtitle,
  spokenTitle,
  icon,
  isSelected,
  onSelect,
}: Props): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`${ROW_CLASS_NAME} rounded-card border-2 bg-card px-4 active:opacity-60 ${isSelected ? 'border-primary' : 'border-card'}`}
    >
      {icon && <IconTile icon={icon} />}
      <RowText title={title} spokenTitle={spokenTitle} subtitle={subtitle} />
      <CheckMark isChecked={isSelected} shape="round" />
    </Pressable>
  );
}

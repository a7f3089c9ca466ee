import type { ReactNode } from 'react';
import type { TintName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Touchable, { type TouchableProps } from './Touchable';

interface LinkRowProps extends TouchableProps {
  title: string;
  description?: string;
  icon?: IconName;
  tint?: TintName;
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
}

export default function LinkRow({
  title,
  description,
  icon,
  tint,
  isExternal = false,
  ...touchableProps
}: LinkRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps}>
      <Row
        title={title}
        description={description}
        leading={icon && <IconTile icon={icon} tint={tint} />}
        trailing={
          <Icon
            name={isExternal ? 'open-in-new' : 'chevron-right'}
            color={colors.textSecondary}
            size={20}
          />
        }
      />
    </Touchable>
  );
}

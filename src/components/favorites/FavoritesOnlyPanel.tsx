import type { ReactNode } from 'react';
import { useTheme } from '../../theme/useTheme';
import Icon from '../base/Icon';
import Panel from '../base/Panel';
import FavoritesOnlySwitch from './FavoritesOnlySwitch';

export default function FavoritesOnlyPanel(): ReactNode {
  const { colors } = useTheme();
  return (
    <Panel isAccented>
      <FavoritesOnlySwitch
        leading={
          <Icon name="bell-ring-outline" color={colors.accentText} size={24} />
        }
      />
    </Panel>
  );
}

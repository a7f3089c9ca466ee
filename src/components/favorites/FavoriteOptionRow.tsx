import type { ReactNode } from 'react';
import { FAVORITE_ICONS } from '../../data/icons';
import { useServices } from '../../hooks/useServices';
import {
  addFavorites,
  includesName,
  removeFavorites,
  useFavoriteStore,
} from '../../stores/favoriteStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import type { FavoriteOption } from '../../utils/favoriteOptions';
import Highlight from '../base/Highlight';
import Icon from '../base/Icon';
import IconTile from '../base/IconTile';
import Row from '../base/Row';
import Touchable from '../base/Touchable';

interface FavoriteOptionRowProps {
  option: FavoriteOption;
  highlightTerms: string[];
  onAdd?: () => void;
}

export default function FavoriteOptionRow({
  option,
  highlightTerms,
  onAdd,
}: FavoriteOptionRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { type, favorites } = option;
  const isAdded = useFavoriteStore(state =>
    favorites.every(({ name }) => includesName(state[type], name)),
  );

  function toggleOption(): void {
    haptics.triggerFeedback('selection');
    if (isAdded) {
      removeFavorites(type, favorites);
    } else {
      addFavorites(type, favorites);
      onAdd?.();
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isAdded}
      onPress={toggleOption}
      style={styles.row}
    >
      <Row
        title={<Highlight text={option.name} terms={highlightTerms} />}
        description={option.description}
        leading={<IconTile icon={FAVORITE_ICONS[type]} />}
        trailing={
          <Icon
            name={isAdded ? 'star' : 'plus'}
            color={isAdded ? colors.accent : colors.textSecondary}
            size={24}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
}));

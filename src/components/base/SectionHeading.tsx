import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import AppText from './AppText';

interface SectionHeadingProps {
  title: string;
}

export default function SectionHeading({
  title,
}: SectionHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="capitals">
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cardStyles } from '../theme/tokens';

export function OutlinedCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.default, style]} {...viewProps} />;
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoemStatusIcon } from '../../../components/PoemStatusIcon';

type Props = { isRead: boolean; isKnown: boolean; size: number };

/** Keeps its height when empty, so that earning a badge never resizes the tile. */
export function TileBadges({ isRead, isKnown, size }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.badges, { height: size }]}>
      {isRead && (
        <View testID="read-star">
          <PoemStatusIcon status="read" size={size} />
        </View>
      )}
      {isKnown && <PoemStatusIcon status="known" size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: 4, marginTop: 'auto', marginBottom: 2, marginLeft: 3 },
});

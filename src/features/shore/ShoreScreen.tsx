import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { getPoemsByLevel } from '../../content/collection';
import type { ScreenProps } from '../../navigation/types';
import { useProgressStore } from '../../state/stores';
import { themeColors } from '../../theme/colors';
import { ShoreActions } from './components/ShoreActions';
import { ShoreHeader } from './components/ShoreHeader';
import { StatusBarScrim } from './components/StatusBarScrim';
import { TodayRow } from './components/TodayRow';
import { ShoreScene } from './scene/ShoreScene';
import { VerseTile } from './tile/VerseTile';
import type { TodayTask } from './todayTasks';
import { TILE_GAP, useShoreLayout } from './useShoreLayout';

export function ShoreScreen({ navigation }: ScreenProps<'Shore'>): ReactElement {
  const level = useProgressStore((state) => state.level);
  const { columnCount, gridInset, visibleRowCount } = useShoreLayout();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const openPoem = useCallback(
    (poemId: string) => navigation.navigate('Reader', { poemId }),
    [navigation],
  );

  // A new column count remounts the list at its top.
  useEffect(() => scrollOffset.setValue(0), [columnCount, scrollOffset]);

  function openTask({ poemId, kind }: TodayTask): void {
    navigation.navigate('Recite', { poemId, isReview: kind === 'review' });
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ShoreScene scrollOffset={scrollOffset} />
      <Animated.FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        testID="verse-grid"
        data={getPoemsByLevel(level)}
        numColumns={columnCount}
        initialNumToRender={visibleRowCount}
        windowSize={3}
        maxToRenderPerBatch={3}
        showsVerticalScrollIndicator={false}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        columnWrapperStyle={[styles.row, { paddingHorizontal: gridInset }]}
        ListHeaderComponent={
          <>
            <ShoreHeader onSettingsPress={() => navigation.navigate('ParentGate')} />
            <TodayRow onTaskPress={openTask} />
          </>
        }
        renderItem={({ item: poem, index }) => (
          <VerseTile poem={poem} index={index} onPress={openPoem} />
        )}
      />
      <StatusBarScrim scrollOffset={scrollOffset} />
      <ShoreActions
        onMistakesPress={() => navigation.navigate('Mistakes')}
        onPlayPress={() => navigation.navigate('PlayMenu')}
        onStickersPress={() => navigation.navigate('Stickers')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: themeColors.shore },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});

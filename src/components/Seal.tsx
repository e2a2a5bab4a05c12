import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../services/ServicesContext';
import { themeColors } from '../theme/colors';
import { AppText } from './AppText';

/** "Recite from memory". The seal is a picture, so it is the same in every language. */
const SEAL_CHARACTER = '背';

type Props = { size: number };

/** The red seal of a poem that is known by heart. */
export function Seal({ size }: Props): ReactElement {
  const strings = useStrings();

  return (
    <View
      accessible
      role="img"
      aria-label={strings.poemStatuses.known}
      style={[
        styles.seal,
        { width: size, height: size, padding: size * 0.07, borderRadius: size * 0.16 },
      ]}
    >
      <View style={[styles.frame, { borderWidth: size * 0.035, borderRadius: size * 0.11 }]}>
        <AppText
          allowFontScaling={false}
          color={themeColors.inverseText}
          style={{ fontSize: size * 0.62 }}
        >
          {SEAL_CHARACTER}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { backgroundColor: themeColors.primary, transform: [{ rotate: '-6deg' }] },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: themeColors.inverseText,
  },
});

import Play from 'lucide-react-native/icons/play';
import { useCallback, type ReactElement } from 'react';
import { illustrations } from '../../assets/illustrations';
import { ActionButton } from '../../components/controls/ActionButton';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { ScreenContainer } from '../../components/layout/ScreenContainer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenList } from '../../components/layout/ScreenList';
import { StatusNotices } from '../../components/notices/StatusNotices';
import type { ScreenProps } from '../../navigation/types';
import { useStrings } from '../../services/ServicesContext';
import { MistakeRow } from './MistakeRow';
import { useMistakeList } from './useMistakeList';

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactElement {
  const strings = useStrings();
  const { mistakes, isEmpty, unsavedMistakeId, loadNextPage, clearMistake } = useMistakeList();
  const openPoem = useCallback(
    (poemId: string) => navigation.navigate('Reader', { poemId }),
    [navigation],
  );

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.mistakes.title} />
      {isEmpty ? (
        <IllustratedMessage
          illustration={illustrations.mistakesEmpty}
          title={strings.mistakes.empty}
        >
          <StatusNotices />
          <ActionButton
            label={strings.shore.play}
            icon={Play}
            isIconFilled
            variant="primary"
            onPress={() => navigation.popTo('PlayMenu')}
          />
        </IllustratedMessage>
      ) : (
        <ScreenList
          testID="mistake-list"
          data={mistakes}
          minRowHeight={250}
          onEndReached={loadNextPage}
          renderItem={({ item: mistake }) => (
            <MistakeRow
              mistake={mistake}
              hasSaveError={mistake.id === unsavedMistakeId}
              onOpenPoem={openPoem}
              onClear={clearMistake}
            />
          )}
        />
      )}
    </ScreenContainer>
  );
}

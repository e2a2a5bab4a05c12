import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { illustrations } from '../../assets/illustrations';
import { useStrings } from '../../services/ServicesContext';
import { themeColors } from '../../theme/colors';
import { AppText } from '../AppText';
import { ActionButton } from '../controls/ActionButton';
import { IllustratedMessage } from '../IllustratedMessage';
import { ScreenContainer } from '../layout/ScreenContainer';

type Props = { onRetry(): void };

export function RenderErrorScreen({ onRetry }: Props): ReactElement {
  const strings = useStrings();

  return (
    <ScreenContainer>
      <IllustratedMessage
        illustration={illustrations.errorRecovery}
        title={strings.renderError.title}
      >
        <AppText color={themeColors.mutedText} isCentered>
          {strings.renderError.message}
        </AppText>
        <ActionButton
          label={strings.renderError.retry}
          icon={RotateCcw}
          variant="primary"
          onPress={onRetry}
        />
      </IllustratedMessage>
    </ScreenContainer>
  );
}

import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { PoemStatus } from '../domain/recitation';
import { themeColors } from '../theme/colors';
import { Seal } from './Seal';

type Props = { status: PoemStatus; size: number };

export function PoemStatusIcon({ status, size }: Props): ReactElement {
  switch (status) {
    case 'new':
      return <Star size={size} color={themeColors.mutedOutline} strokeWidth={1.5} />;
    case 'read':
      return (
        <Star
          size={size}
          color={themeColors.outline}
          fill={themeColors.highlight}
          strokeWidth={1.5}
        />
      );
    case 'learning':
      return <Sprout size={size} color={themeColors.correctOutline} />;
    case 'known':
      return <Seal size={size} />;
  }
}

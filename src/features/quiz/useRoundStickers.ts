import { useShallow } from 'zustand/react/shallow';
import { getSticker } from '../../content/collection';
import type { Sticker } from '../../content/types';
import { useProgressStore } from '../../state/stores';

/** Returns the stickers earned in the round with `roundId`, in the order earned. */
export function useRoundStickers(roundId: string): Sticker[] {
  return useProgressStore(
    useShallow(({ rewards }) =>
      rewards.stickerAwards
        .filter((award) => award.roundId === roundId)
        .map((award) => getSticker(award.stickerId)),
    ),
  );
}

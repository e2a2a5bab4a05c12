import crane from '../../assets/stickers/crane.webp';
import craneSilhouette from '../../assets/stickers/crane-silhouette.webp';
import dragonfly from '../../assets/stickers/dragonfly.webp';
import dragonflySilhouette from '../../assets/stickers/dragonfly-silhouette.webp';
import gibbon from '../../assets/stickers/gibbon.webp';
import gibbonSilhouette from '../../assets/stickers/gibbon-silhouette.webp';
import koi from '../../assets/stickers/koi.webp';
import koiSilhouette from '../../assets/stickers/koi-silhouette.webp';
import mandarinDuck from '../../assets/stickers/mandarin-duck.webp';
import mandarinDuckSilhouette from '../../assets/stickers/mandarin-duck-silhouette.webp';
import moonRabbit from '../../assets/stickers/moon-rabbit.webp';
import moonRabbitSilhouette from '../../assets/stickers/moon-rabbit-silhouette.webp';
import oriole from '../../assets/stickers/oriole.webp';
import orioleSilhouette from '../../assets/stickers/oriole-silhouette.webp';
import paperKite from '../../assets/stickers/paper-kite.webp';
import paperKiteSilhouette from '../../assets/stickers/paper-kite-silhouette.webp';
import pony from '../../assets/stickers/pony.webp';
import ponySilhouette from '../../assets/stickers/pony-silhouette.webp';
import sailboat from '../../assets/stickers/sailboat.webp';
import sailboatSilhouette from '../../assets/stickers/sailboat-silhouette.webp';
import whiteGoose from '../../assets/stickers/white-goose.webp';
import whiteGooseSilhouette from '../../assets/stickers/white-goose-silhouette.webp';
import yellowOx from '../../assets/stickers/yellow-ox.webp';
import yellowOxSilhouette from '../../assets/stickers/yellow-ox-silhouette.webp';

/** Keyed by `Sticker.id`. */
export const stickerImages: Record<string, { color: number; silhouette: number }> = {
  'white-goose': { color: whiteGoose, silhouette: whiteGooseSilhouette },
  'moon-rabbit': { color: moonRabbit, silhouette: moonRabbitSilhouette },
  koi: { color: koi, silhouette: koiSilhouette },
  oriole: { color: oriole, silhouette: orioleSilhouette },
  dragonfly: { color: dragonfly, silhouette: dragonflySilhouette },
  'paper-kite': { color: paperKite, silhouette: paperKiteSilhouette },
  'yellow-ox': { color: yellowOx, silhouette: yellowOxSilhouette },
  'mandarin-duck': { color: mandarinDuck, silhouette: mandarinDuckSilhouette },
  gibbon: { color: gibbon, silhouette: gibbonSilhouette },
  sailboat: { color: sailboat, silhouette: sailboatSilhouette },
  pony: { color: pony, silhouette: ponySilhouette },
  crane: { color: crane, silhouette: craneSilhouette },
};

import errorRecovery from '../../assets/illustrations/error-recovery.webp';
import mistakesEmpty from '../../assets/illustrations/mistakes-empty.webp';
import modeAuthor from '../../assets/illustrations/mode-author.webp';
import modeBlank from '../../assets/illustrations/mode-blank.webp';
import modeCouplet from '../../assets/illustrations/mode-couplet.webp';
import modeMixed from '../../assets/illustrations/mode-mixed.webp';
import pageHills from '../../assets/illustrations/page-hills.webp';
import paperFibres from '../../assets/illustrations/paper-fibres.webp';
import roundResult from '../../assets/illustrations/round-result.webp';

export const illustrations = { errorRecovery, mistakesEmpty, pageHills, paperFibres, roundResult };

export const modeIllustrations = {
  couplet: modeCouplet,
  blank: modeBlank,
  author: modeAuthor,
  mixed: modeMixed,
};

import type { Grade } from '@/services/api/types';
import type { ColorName } from '@/theme/theme';

export const GRADE_COLORS: Record<Grade, Record<'text' | 'container' | 'swatch', ColorName>> = {
    again: { text: 'gradeAgain', container: 'gradeAgainContainer', swatch: 'swatchPink' },
    hard: { text: 'gradeHard', container: 'gradeHardContainer', swatch: 'swatchYellow' },
    good: { text: 'gradeGood', container: 'gradeGoodContainer', swatch: 'swatchGreen' },
    easy: { text: 'gradeEasy', container: 'gradeEasyContainer', swatch: 'swatchBlue' },
};

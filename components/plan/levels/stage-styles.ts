import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { WordStage } from '@/shared/plan/word-stage';

interface StageStyle {
  fillColor: ColorName;
  textColor: ColorName;
  /** Tells the stages apart without colour. */
  icon?: IconName;
}

export const STAGE_STYLES: Record<WordStage, StageStyle> = {
  mastered: { fillColor: 'success', textColor: 'textOnFill', icon: 'checkmark' },
  strong: { fillColor: 'strongStage', textColor: 'textOnFill', icon: 'trending-up' },
  learning: { fillColor: 'learningStage', textColor: 'textOnFill', icon: 'leaf-outline' },
  new: { fillColor: 'surface', textColor: 'text' },
};

import { parseTemplateKey, type TemplateKey } from '@/lib/domain/templates';
import {
  GraduationCapIcon,
  HeartIcon,
  PaletteIcon,
  PlaneIcon,
  SproutIcon,
  UsersIcon,
  UtensilsIcon,
  type LucideIcon,
} from './icons';
import type { GradientName } from './tokens';

interface TemplateStyle {
  icon: LucideIcon;
  gradient: GradientName;
}

const TEMPLATE_STYLES: Record<TemplateKey | 'blank', TemplateStyle> = {
  'date-nights': { icon: HeartIcon, gradient: 'rose' },
  trips: { icon: PlaneIcon, gradient: 'ocean' },
  'food-spots': { icon: UtensilsIcon, gradient: 'ember' },
  'family-album': { icon: UsersIcon, gradient: 'meadow' },
  hobby: { icon: PaletteIcon, gradient: 'violet' },
  study: { icon: GraduationCapIcon, gradient: 'amber' },
  blank: { icon: SproutIcon, gradient: 'slate' },
};

export function getTemplateStyle(templateKey: string | null): TemplateStyle {
  return TEMPLATE_STYLES[parseTemplateKey(templateKey) ?? 'blank'];
}

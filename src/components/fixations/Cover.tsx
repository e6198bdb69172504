import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { getTemplateStyle } from '@/theme/templateStyles';

interface CoverProps {
  templateKey: string | null;
  coverId?: string | null;
  iconSize?: number;
  className: string;
  children?: ReactNode;
}

/** A fixation's cover photo, over its template's gradient and icon. */
export function Cover({
  templateKey,
  coverId,
  iconSize = 44,
  className,
  children,
}: CoverProps): ReactElement {
  const { icon, gradient } = getTemplateStyle(templateKey);
  return (
    <View className={`items-center justify-center overflow-hidden ${className}`}>
      <Gradient name={gradient} />
      <Icon icon={icon} color="warm" size={iconSize} />
      {coverId && <MediaImage fileId={getThumbnailId(coverId)} hasFallback />}
      {children}
    </View>
  );
}

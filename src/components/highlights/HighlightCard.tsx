import type { ReactElement } from 'react';
import { Image, View, type TextStyle } from 'react-native';
import { TreeIllustration } from '@/components/tree/TreeIllustration';
import { Gradient } from '@/components/ui/Gradient';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { formatCount, formatMonth } from '@/lib/domain/formatting';
import type { Highlight } from '@/lib/schemas/highlight';

/** The card is a picture: every size below is given at this width and scales with it. */
const DESIGN_WIDTH = 360;
export const CARD_ASPECT_RATIO = 4 / 5;

/** How many photos go in the top row, by the number of photos. The rest go below. */
const TOP_ROW_SIZES = [0, 1, 2, 1, 2, 2, 3];

interface HighlightCardProps {
  highlight: Highlight;
  /** Undefined while they load. */
  photoUrls: string[] | undefined;
  width: number;
  onPhotoLoadEnd?(url: string): void;
}

function listStatLabels({ fixations, streak, topTag }: Highlight['stats']): string[] {
  return [
    formatCount(fixations, 'fixation'),
    `${streak}-day streak`,
    ...(topTag === null ? [] : [`#${topTag}`]),
  ];
}

export function describeHighlight({ month, stats }: Highlight): string {
  return `${formatMonth(month)}: ${[formatCount(stats.logs, 'moment'), ...listStatLabels(stats)].join(', ')}`;
}

export function HighlightCard({
  highlight: { month, stats },
  photoUrls,
  width,
  onPhotoLoadEnd,
}: HighlightCardProps): ReactElement {
  const scale = width / DESIGN_WIDTH;
  const getTextProps = (
    fontSize: number,
    lineHeightRatio = 1.5,
  ): { allowFontScaling: false; style: TextStyle } => ({
    allowFontScaling: false,
    style: { fontSize: fontSize * scale, lineHeight: fontSize * lineHeightRatio * scale },
  });
  const urls = photoUrls ?? [];
  const photoRows = [
    urls.slice(0, TOP_ROW_SIZES[urls.length]),
    urls.slice(TOP_ROW_SIZES[urls.length]),
  ].filter((row) => row.length > 0);

  return (
    <View
      style={{ width, height: width / CARD_ASPECT_RATIO, padding: 20 * scale, gap: 14 * scale }}
    >
      <Gradient name="highlight" />
      <View className="flex-row items-center justify-between">
        <Text isMedium tone="warm" {...getTextProps(18)}>
          {formatMonth(month)}
        </Text>
        <Logo size={28 * scale} />
      </View>
      <View className="flex-1 justify-center" style={{ gap: 5 * scale }}>
        {photoUrls?.length === 0 && (
          <View className="items-center">
            <TreeIllustration stage="mature" isDry={false} size={260 * scale} />
          </View>
        )}
        {photoRows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            className="flex-row"
            style={{ flex: rowIndex === 0 ? 3 : 2, gap: 5 * scale }}
          >
            {row.map((uri) => (
              // React Native's Image, because view-shot cannot capture expo-image on the web.
              <Image
                key={uri}
                source={{ uri }}
                fadeDuration={0}
                onLoadEnd={() => onPhotoLoadEnd?.(uri)}
                style={{ flex: 1, borderRadius: 10 * scale }}
              />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row items-end justify-between" style={{ gap: 16 * scale }}>
        <View>
          <Text isMedium tone="gold" {...getTextProps(56, 1.1)}>
            {stats.logs.toLocaleString()}
          </Text>
          <Text tone="warm" {...getTextProps(14)}>
            {stats.logs === 1 ? 'moment' : 'moments'}
          </Text>
        </View>
        <View className="flex-1 items-end">
          {listStatLabels(stats).map((fact) => (
            <Text key={fact} tone="warm" className="text-right" {...getTextProps(14)}>
              {fact}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { ImageViewComponent } from './ImageView.types';

export const ImageView: ImageViewComponent = ({ fileId, url, placeholder, fit, onError }) => (
  <Image
    // URLs expire, so the file's id is the cache key.
    source={url === undefined ? null : { uri: url, cacheKey: fileId }}
    recyclingKey={fileId}
    placeholder={placeholder ? { thumbhash: placeholder } : null}
    placeholderContentFit={fit}
    contentFit={fit}
    // A disk cache would keep pictures after access to their fixation has ended.
    cachePolicy="memory"
    // A contained image may be zoomed, so it keeps its full resolution.
    allowDownscaling={fit === 'cover'}
    accessibilityLabel=""
    onError={onError}
    style={StyleSheet.absoluteFill}
  />
);

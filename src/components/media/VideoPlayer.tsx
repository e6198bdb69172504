import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { PendingState } from '@/components/ui/States';
import { useMediaUrl } from '@/lib/hooks/useMediaUrl';

function Playback({ url }: { url: string }): ReactElement {
  const player = useVideoPlayer(url);
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

/** Starts playing when it mounts. */
export function VideoPlayer({ fileId }: { fileId: string }): ReactElement {
  const { url, error, refresh } = useMediaUrl(fileId);
  return (
    <View className="flex-1 justify-center">
      {url ? <Playback url={url} /> : <PendingState error={error} retry={refresh} />}
    </View>
  );
}

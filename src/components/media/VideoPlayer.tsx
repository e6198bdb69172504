import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, PendingState } from '@/components/ui/States';
import { AppError } from '@/lib/domain/errors';
import { useMediaUrl } from '@/lib/hooks/useMediaUrl';

function Playback({ url, onRetry }: { url: string; onRetry(): void }): ReactElement {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isReady = status === 'readyToPlay';
  useEffect(() => {
    if (isReady && player.currentTime === 0) player.play();
  }, [player, isReady]);

  if (status === 'error')
    return <ErrorState error={new AppError('playback-failed')} onRetry={onRetry} />;
  return (
    <VideoView
      player={player}
      playsInline
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

/** Starts playing as soon as it can. */
export function VideoPlayer({ fileId }: { fileId: string }): ReactElement {
  const { url, error, refresh } = useMediaUrl(fileId);
  const [attempt, setAttempt] = useState(0);

  function retryPlayback(): void {
    setAttempt(attempt + 1);
    refresh();
  }

  return (
    <View className="flex-1 justify-center">
      {url ? (
        <Playback key={`${attempt} ${url}`} url={url} onRetry={retryPlayback} />
      ) : (
        <PendingState error={error} retry={refresh} />
      )}
    </View>
  );
}

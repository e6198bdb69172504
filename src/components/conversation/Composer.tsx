import { memo, useState, type ReactElement } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { PreparedPhoto } from '@/components/media/PreparedPhoto';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import type { PreparedMedia } from '@/lib/device/media/types';
import { describeErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { usePhotoPicker } from '@/lib/hooks/useMediaPicker';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useUserId } from '@/lib/hooks/useUserId';
import { LIMITS } from '@/lib/schemas/limits';
import { getComposerKey, useComposerStore } from '@/lib/stores/composerStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { ImagePlusIcon, SendIcon, XIcon } from '@/theme/icons';

const MESSAGE_SETTINGS = {
  label: 'Message',
  maxLength: LIMITS.messageLength,
  errorCode: 'message-too-long',
} as const;
const COMMENT_SETTINGS = {
  label: 'Comment',
  maxLength: LIMITS.commentLength,
  errorCode: 'comment-too-long',
} as const;

/** Safari marks the Enter that confirms composed text with this code, and not with `isComposing`. */
const IME_KEY_CODE = 229;

/** In a desktop browser, Enter sends, unless Shift is held or an input method is composing. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return (
    Platform.OS === 'web' &&
    key === 'Enter' &&
    // A touch keyboard has no Shift+Enter for a new line.
    !window.matchMedia('(pointer: coarse)').matches &&
    !shiftKey &&
    !isComposing &&
    keyCode !== IME_KEY_CODE
  );
}

interface ComposerProps {
  fixationId: string;
  /** Set for a comment, null for a chat message. */
  momentId: string | null;
}

export const Composer = memo(function Composer({
  fixationId,
  momentId,
}: ComposerProps): ReactElement {
  const { label, maxLength, errorCode } = momentId === null ? MESSAGE_SETTINGS : COMMENT_SETTINGS;
  const key = getComposerKey(useUserId(), momentId ?? fixationId);
  const outbox = useOutbox();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const text = useComposerStore((state) => state[key] ?? '');
  const [image, setImage] = useState<PreparedMedia | null>(null);
  const picker = usePhotoPicker(setImage);

  const send = useAction(async () => {
    await outbox.submitPost({ fixationId, momentId, text: text.trim() }, image);
    // Keeps whatever was typed while the post was being written to disk.
    useComposerStore.setState((state) => ({ [key]: state[key]?.replace(text, '') }));
    setImage(null);
  });

  const isTooLong = text.trim().length > maxLength;
  const canSend =
    !isOffline &&
    !isTooLong &&
    !send.isPending &&
    !picker.isProcessing &&
    (text.trim() !== '' || image !== null);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (canSend) send.run();
  }

  return (
    <View className="gap-2">
      {isOffline && (
        <Text isMedium tone="orange">
          Offline
        </Text>
      )}
      {picker.isProcessing && <Text tone="secondary">Preparing the photo</Text>}
      {image && (
        <View className="h-24 w-24 overflow-hidden rounded-card">
          <PreparedPhoto photo={image} />
          <IconButton
            icon={XIcon}
            label="Remove the photo"
            color="primary"
            className="absolute right-1 top-1 bg-page/70"
            onPress={() => setImage(null)}
          />
        </View>
      )}
      {isTooLong && <ErrorText message={describeErrorCode(errorCode)} />}
      <View className="flex-row items-end gap-2">
        {momentId === null && (
          <IconButton
            icon={ImagePlusIcon}
            label="Add a photo"
            className="-ml-2 mb-0.5"
            onPress={() => picker.pickFrom('library')}
          />
        )}
        <TextBox
          multiline
          label={label}
          placeholder={label}
          className="max-h-32 flex-1"
          value={text}
          onChangeText={(newText) => useComposerStore.setState({ [key]: newText })}
          onKeyPress={handleKeyPress}
        />
        <IconButton
          icon={SendIcon}
          label="Send"
          color="page"
          className="mb-0.5 bg-purple"
          disabled={!canSend}
          onPress={send.run}
        />
      </View>
    </View>
  );
});

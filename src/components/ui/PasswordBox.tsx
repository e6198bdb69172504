import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EyeIcon, EyeOffIcon } from '@/theme/icons';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

export function PasswordBox(props: TextBoxProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className="justify-center">
      <TextBox {...props} secureTextEntry={!isRevealed} autoCorrect={false} className="pr-12" />
      <IconButton
        icon={isRevealed ? EyeOffIcon : EyeIcon}
        iconSize={20}
        label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
        className="absolute right-1"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </View>
  );
}

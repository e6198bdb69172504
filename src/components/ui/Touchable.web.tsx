import type { KeyboardEvent } from 'react';
import { Pressable } from 'react-native';
import type { TouchableComponent } from './Touchable.types';

const FEEDBACK_CLASSES =
  'web:outline-2 web:outline-offset-2 web:outline-purple web:focus-visible:outline web:transition web:hover:brightness-110 web:motion-safe:active:scale-pressed';
const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** React Native Web handles the space key for the `button` role only. */
function activateOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

export const Touchable: TouchableComponent = ({ role = 'button', className = '', ...props }) => (
  <Pressable
    role={role}
    {...(SPACE_ACTIVATED_ROLES.includes(role) && { onKeyDown: activateOnSpace })}
    {...props}
    className={props.disabled ? className : `${FEEDBACK_CLASSES} ${className}`}
  />
);

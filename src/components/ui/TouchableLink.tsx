import { Link, type LinkProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable.types';

type TouchableLinkProps = TouchableProps & Pick<LinkProps, 'href' | 'push' | 'dismissTo'>;

/** A `Touchable` that navigates. On the web it is a real anchor. */
export function TouchableLink({
  href,
  push,
  dismissTo,
  ...props
}: TouchableLinkProps): ReactElement {
  return (
    <Link href={href} push={push} dismissTo={dismissTo} asChild>
      <Touchable role="link" {...props} />
    </Link>
  );
}

import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {DISABLED_OPACITY, PRESSED_OPACITY, useColors} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` tints the background, for rows. `fade` lowers the opacity. */
  feedback?: 'fade' | 'highlight';
}

/** A `Pressable` with the app's press feedback and the button role. */
export function Touchable({
  style,
  feedback = 'fade',
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useColors();
  const pressedStyle =
    feedback === 'fade' ? {opacity: PRESSED_OPACITY} : {backgroundColor: colors.neutralTint};
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && {opacity: DISABLED_OPACITY},
      ]}
    />
  );
}

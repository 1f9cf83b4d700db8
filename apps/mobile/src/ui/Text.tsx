import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';
import { getMaxFontScale, TYPOGRAPHY, type ColorName } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      android_hyphenationFrequency="normal"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

export function Heading(props: TextProps): ReactElement {
  return <Text accessibilityRole="header" variant="heading" {...props} />;
}

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { brandColors, type Colors, type ToneName } from '../../config/colors';
import { fontFamilies, textVariants } from '../../config/typography';
import { useTheme } from '../../hooks/useTheme';

export type ColorName =
  ToneName | 'text' | 'secondaryText' | 'onPrimary' | 'onBrand' | 'onBrandSecondary';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
}

export function resolveColor(colors: Colors, name: ColorName): string {
  if (name === 'onBrand') return brandColors.text;
  if (name === 'onBrandSecondary') return brandColors.secondaryText;
  if (name === 'text' || name === 'secondaryText' || name === 'onPrimary') return colors[name];
  return colors.tones[name].foreground;
}

export function Text(props: TextProps) {
  const { variant = 'body', weight, color = 'text', isCentered, style, ...nativeProps } = props;
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...nativeProps}
      style={[
        textVariants[variant],
        { color: resolveColor(colors, color), flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center', maxWidth: '100%' },
        style,
      ]}
    />
  );
}

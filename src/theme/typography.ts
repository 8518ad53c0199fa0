import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_500Medium_Italic } from '@expo-google-fonts/figtree/500Medium_Italic';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { FontSource } from 'expo-font';
import { Platform, StyleSheet } from 'react-native';

/** Each weight is its own family. Android replaces a runtime-loaded font with the system font when `fontWeight` is set. */
export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  italic: 'Figtree_500Medium_Italic',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
};

export const FONT_ASSETS: Record<string, FontSource> = {
  Figtree_500Medium,
  Figtree_500Medium_Italic,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};

const { medium, bold, extraBold, monospace } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  label: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  code: { fontFamily: monospace, fontSize: 14, lineHeight: 20 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

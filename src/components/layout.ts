import { styled, View } from '@tamagui/core';
import { SHADOWS } from '@/theme/palette';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const Card = styled(View, {
  backgroundColor: 'card-background',
  borderRadius: 'card',
  boxShadow: SHADOWS.card,
});

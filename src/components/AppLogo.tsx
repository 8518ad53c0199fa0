import type { ReactNode } from 'react';
import { Image } from 'react-native';
import logoSource from '../../assets/logo.png';

export function AppLogo({ size }: { size: number }): ReactNode {
  return <Image source={logoSource} aria-hidden style={{ width: size, height: size, borderRadius: size * 0.26 }} />;
}

import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/UI';
import { colors, fonts } from '../constants/theme';

const font = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' }) as const;

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.ink,
    background: colors.page,
    text: colors.ink,
    border: colors.outline,
  },
  fonts: {
    regular: font(fonts.regular),
    medium: font(fonts.medium),
    bold: font(fonts.semibold),
    heavy: font(fonts.semibold),
  },
};

export const stackOptions: NativeStackNavigationOptions = {
  title: '',
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: fonts.medium, fontSize: 18 },
};

export function guardedScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

import { useWindowDimensions } from 'react-native';

/** True on phones such as the iPhone SE, where artwork must leave room for the content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 700;
}

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { HideableView } from '../../ui/layout/hideable-view';

/** One route of a navigator. It fills the navigator, and stays laid out while hidden. */
export function Scene(props: PropsWithChildren<{ isHidden: boolean }>) {
  return <HideableView style={StyleSheet.absoluteFill} {...props} />;
}

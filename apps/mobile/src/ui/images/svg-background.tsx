import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Fills its parent with the SVG document `svg`. */
export function SvgBackground({ svg }: { svg: string }) {
  // Native views keep `<defs>` by id, so a recycled list row needs a new instance.
  return <SvgXml key={svg} xml={svg} width="100%" height="100%" style={StyleSheet.absoluteFill} />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SIZE } from './tokens';

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });

/** `svg` brings its own white background and quiet zone, so that it also scans in the dark theme. */
export function QrCode({ svg, label }: { svg: string; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <SvgXml xml={svg} width={SIZE.qrCode} height={SIZE.qrCode} />
    </View>
  );
}

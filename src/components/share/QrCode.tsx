import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '@core/theme';

const MAX_SIZE = 320;
const AUTOMATIC_VERSION = 0;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

function drawModules(text: string): { pathData: string; sideLength: number } {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  code.addData(text);
  code.make();

  const moduleCount = code.getModuleCount();
  let pathData = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column))
        pathData += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { pathData, sideLength: moduleCount + 2 * QUIET_ZONE };
}

export function QrCode({ url }: { url: string }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.xl, height / 2, MAX_SIZE);
  const { pathData, sideLength } = useMemo(() => drawModules(url), [url]);
  return (
    <View accessible role="img" aria-label="QR code of the link" style={styles.square}>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={pathData} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignSelf: 'center', backgroundColor: colors.card },
});

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

const SIZE = 200;
/** The margin, in modules, that the QR code standard requires. */
const QUIET_ZONE = 4;

/** Black on white in both color schemes, because some scanners cannot read an inverted code. */
export const QrCode = memo(function QrCodeView({
  text,
  label,
}: {
  text: string;
  label: string;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-button"
    >
      <SvgXml
        xml={renderSVG(text, { border: QUIET_ZONE, ecc: 'M' })}
        width={SIZE}
        height={SIZE}
      />
    </View>
  );
});

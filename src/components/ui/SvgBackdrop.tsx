import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Svg from 'react-native-svg';

/** A drawing that fills its parent. The lengths in `children` can be percentages. */
export function SvgBackdrop({ children }: { children: ReactNode }): ReactNode {
  // The native views cache each shape's path until `width` or `height` changes, which a resize alone does not do.
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      className="pointer-events-none absolute inset-0"
    >
      {/* Svg truncates a fractional size, which would leave a gap. */}
      <Svg
        width={layout ? Math.ceil(layout.width) : '100%'}
        height={layout ? Math.ceil(layout.height) : '100%'}
      >
        {children}
      </Svg>
    </View>
  );
}

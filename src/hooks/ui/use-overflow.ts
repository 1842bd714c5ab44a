import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Layout rounding can make content that fits exactly appear this much taller than its view. */
const ROUNDING_TOLERANCE = 1;

/** Reports whether the content of the ScrollView that receives `scrollViewProps` is taller than it. */
export function useOverflow() {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollViewProps: ScrollViewProps = {
    onLayout: (event) => setViewHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  return { isOverflowing: contentHeight > viewHeight + ROUNDING_TOLERANCE, scrollViewProps };
}

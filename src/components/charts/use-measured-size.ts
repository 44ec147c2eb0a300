import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is zero before its first layout, and the handler for its `onLayout`. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports no size, and keeps its content for when it returns.
    if (width > 0) {
      setSize({ width, height });
    }
  }
  return [size, handleLayout];
}

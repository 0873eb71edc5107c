import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Measures the view that receives onLayout. The size is 0 before the first layout. */
export function useLayoutSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return {width, height, onLayout};
}

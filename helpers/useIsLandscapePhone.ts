import {useWindowDimensions} from 'react-native';

const MIN_WIDTH = 600;
const MAX_HEIGHT = 500;

export function useIsLandscapePhone(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_WIDTH && height <= MAX_HEIGHT;
}

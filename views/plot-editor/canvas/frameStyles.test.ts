import {getFrameStyles} from './frameStyles';

test.each([0.03, 1, 18])(
  'keeps the scaled inner view inside the outer view at zoom %d',
  zoom => {
    const {outer, inner} = getFrameStyles(
      {offsetX: -5003.7, offsetY: 811.2, zoom},
      {width: 390, height: 600},
    );
    const [{translateX}, {translateY}, {scale}] = inner.transform;

    expect(Math.min(translateX, translateY)).toBeGreaterThanOrEqual(0);
    expect(translateX + inner.width * scale).toBeCloseTo(outer.width);
    expect(translateY + inner.height * scale).toBeCloseTo(outer.height);
  },
);

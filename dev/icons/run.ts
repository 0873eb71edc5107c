import {Resvg} from '@resvg/resvg-js';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {PNG} from 'pngjs';
import {createAppMarkSvg} from '../../components/icons/appMark';
import {getIconShape} from '../../components/icons/iconShape';
import {BAR_ICONS} from '../../services/barIcons';

// Renders the image files that native code needs: bar icons and the app icon.

const BAR_ICON_DIRECTORY = 'platform/navigation/icons';
const BAR_ICON_SIZE = 24;
const IOS_ASSET_DIRECTORY = 'ios/Trimheight/Images.xcassets';
const ANDROID_FOREGROUND_SIZE = 108;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const PNG_COLOR_TYPE_RGB = 2;

function renderPng(svg: string, sizePixels: number): Buffer {
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: sizePixels},
    font: {loadSystemFonts: false},
  })
    .render()
    .asPng();
}

function writeImage(filePath: string, png: Buffer) {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, png);
}

rmSync(BAR_ICON_DIRECTORY, {recursive: true, force: true});
for (const [name, icon] of Object.entries(BAR_ICONS)) {
  const {viewBox, fillRule, paths} = getIconShape(icon);
  const body = paths.map(pathData => `<path d="${pathData}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="#fff" fill-rule="${fillRule}">${body}</svg>`;
  for (const scale of [1, 2, 3]) {
    const suffix = scale === 1 ? '' : `@${scale}x`;
    writeImage(
      `${BAR_ICON_DIRECTORY}/${name}${suffix}.png`,
      renderPng(svg, BAR_ICON_SIZE * scale),
    );
  }
}

// The App Store rejects an icon that has an alpha channel.
const iosIcon = PNG.sync.read(
  renderPng(createAppMarkSvg({inset: 16, hasBackground: true}), 1024),
);
writeImage(
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`,
  PNG.sync.write(iosIcon, {colorType: PNG_COLOR_TYPE_RGB}),
);
writeImage(
  `${IOS_ASSET_DIRECTORY}/LaunchMark.imageset/mark.png`,
  renderPng(createAppMarkSvg({inset: 16, hasBackground: false}), 480),
);

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  writeImage(
    `android/app/src/main/res/mipmap-${density}/ic_launcher_foreground.png`,
    renderPng(
      createAppMarkSvg({inset: 0, hasBackground: false}),
      ANDROID_FOREGROUND_SIZE * scale,
    ),
  );
}

/** Renders the app icons and the notification icon from src/assets/logo.svg. */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { readProjectText, resolveProjectPath } from './projectFiles';

const IOS_ICON_PATH =
  'ios/Torenwacht/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const PNG_COLOR_TYPE_RGB = 2;

function buildSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function renderPng(svg: string, sizePx: number): Buffer {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeIcon(outputPath: string, png: Buffer): void {
  mkdirSync(resolveProjectPath(path.dirname(outputPath)), { recursive: true });
  writeFileSync(resolveProjectPath(outputPath), png);
  console.log(outputPath);
}

function writeAndroidIcons(
  resourceType: 'mipmap' | 'drawable',
  resourceName: string,
  sizeDp: number,
  svg: string,
): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    writeIcon(
      `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${resourceName}.png`,
      renderPng(svg, sizeDp * scale),
    );
  }
}

// The logo is 96 units square: a background <rect>, then the symbol's <path> elements.
const logoSvg = readProjectText('src/assets/logo.svg');
const symbol = logoSvg.match(/<path[^>]*\/>/g)?.join('');
if (!symbol) {
  throw new Error('src/assets/logo.svg has no <path> element');
}

const roundedIconSvg = buildSvg(
  '-4 -4 104 104',
  `<clipPath id="corners"><rect width="96" height="96" rx="20"/></clipPath>
   <g clip-path="url(#corners)"><svg width="96" height="96">${logoSvg}</svg></g>`,
);

// A launcher shows the middle two thirds of this layer, and more while it
// animates, so the symbol's bottom row is stretched to the layer's edge.
const adaptiveForegroundSvg = buildSvg(
  '-24 -24 144 144',
  `${symbol}
   <svg y="95" width="96" height="25" viewBox="0 95 96 1" preserveAspectRatio="none">${symbol}</svg>`,
);

const whiteSymbol = symbol.replace(/#[0-9a-f]{6}/gi, '#FFFFFF');
const notificationIconSvg = buildSvg('0 4 96 96', whiteSymbol);

writeIcon(IOS_ICON_PATH, removeAlphaChannel(renderPng(logoSvg, 1024)));
writeAndroidIcons('mipmap', 'ic_launcher', 48, roundedIconSvg);
writeAndroidIcons(
  'mipmap',
  'ic_launcher_foreground',
  108,
  adaptiveForegroundSvg,
);
writeAndroidIcons('drawable', 'ic_notification', 24, notificationIconSvg);

// Renders the launcher icons and launch screen images of both platforms from assets/app-icon.svg.
import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Rowbeam/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_SIZE = 96;

const ROUNDED_CSS = '#icon { border-radius: 22.5%; overflow: hidden }';
const FOREGROUND_CSS = '#background { display: none }';
const MONOCHROME_CSS = `${FOREGROUND_CSS} #icon { filter: url(#white-only) }`;

/** Android reads only the alpha of a themed icon, so coloured details have to become holes. */
const WHITE_ONLY_FILTER = `
  <svg style="position: absolute; width: 0; height: 0">
    <filter id="white-only" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 1 1 1 -3" />
    </filter>
  </svg>`;

interface IconImage {
  path: string;
  /** In points, like `canvasSize`. */
  iconSize: number;
  /** The icon is centred on a transparent canvas. Defaults to `iconSize`. */
  canvasSize?: number;
  /** Pixels per point. */
  scale: number;
  css: string;
}

function listAndroidImages(density: string, scale: number): IconImage[] {
  const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
  const adaptiveLayer = { iconSize: 72, canvasSize: 108, scale };
  return [
    {
      path: `${mipmapDirectory}/ic_launcher.png`,
      iconSize: 44,
      canvasSize: 48,
      scale,
      css: ROUNDED_CSS,
    },
    {
      path: `${mipmapDirectory}/ic_launcher_foreground.png`,
      ...adaptiveLayer,
      css: FOREGROUND_CSS,
    },
    {
      path: `${mipmapDirectory}/ic_launcher_monochrome.png`,
      ...adaptiveLayer,
      css: MONOCHROME_CSS,
    },
    {
      path: `${ANDROID_DIRECTORY}/drawable-${density}/launch_mark.png`,
      iconSize: LAUNCH_MARK_SIZE,
      // The size at which Android 12 and later draw a splash screen icon.
      canvasSize: 288,
      scale,
      css: ROUNDED_CSS,
    },
  ];
}

function listIosImages(): IconImage[] {
  const appIcons = Object.entries({
    light: '',
    dark: FOREGROUND_CSS,
    tinted: `${MONOCHROME_CSS} body { background: black }`,
  }).map(([appearance, css]) => ({
    path: `${IOS_DIRECTORY}/AppIcon.appiconset/${appearance}.png`,
    iconSize: 1024,
    scale: 1,
    css,
  }));
  const launchMarks = [2, 3].map(scale => ({
    path: `${IOS_DIRECTORY}/LaunchMark.imageset/launch-mark@${scale}x.png`,
    iconSize: LAUNCH_MARK_SIZE,
    scale,
    css: ROUNDED_CSS,
  }));
  return [...appIcons, ...launchMarks];
}

async function renderImage(
  page: Page,
  svg: string,
  { path, iconSize, canvasSize = iconSize, scale, css }: IconImage,
): Promise<void> {
  const canvasPixels = canvasSize * scale;
  await page.setViewportSize({ width: canvasPixels, height: canvasPixels });
  await page.setContent(`
    <!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      svg { display: block }
      #icon { width: ${iconSize * scale}px }
      ${css}
    </style>
    ${WHITE_ONLY_FILTER}
    <div id="icon">${svg}</div>`);
  await page.screenshot({ path, omitBackground: true });
}

async function main(): Promise<void> {
  const svg = readFileSync('assets/app-icon.svg', 'utf8');
  const images = [
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
      listAndroidImages(density, scale),
    ),
    ...listIosImages(),
  ];
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const image of images) {
      await renderImage(page, svg, image);
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${images.length} images.`);
}

void main();

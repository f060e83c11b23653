import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { BRAND_MARK } from '../../src/app/styles/brandMark';
import { getChromiumLaunchOptions } from './chromium';

/** A null `cornerRadius` omits the background. */
type Icon = { path: string; size: number; cornerRadius: number | null };

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Rowcall/Images.xcassets';
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const ICONS: Icon[] = [
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024, cornerRadius: 0 },
  { path: `${IOS_ASSETS}/BrandMark.imageset/BrandMark.png`, size: 480, cornerRadius: null },
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, size]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size,
    cornerRadius: 22,
  })),
];

const renderSvg = ({ cornerRadius }: Icon): string => {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_MARK.background}"/>`;
  const paths = BRAND_MARK.paths.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${background}${paths.join('')}</svg>`;
};

// An adaptive icon shows the central two thirds of its foreground.
const renderVectorDrawable = (): string => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="160" android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
${BRAND_MARK.paths.map(({ d, fill }) => `        <path android:fillColor="${fill}" android:pathData="${d}" />`).join('\n')}
    </group>
</vector>
`;

const writeIcons = async (): Promise<void> => {
  writeFileSync(`${ANDROID_RESOURCES}/drawable/brand_mark.xml`, renderVectorDrawable());
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderSvg(icon));
    await page.screenshot({ path: icon.path, omitBackground: icon.cornerRadius !== 0 });
  }
  await browser.close();
};

writeIcons();

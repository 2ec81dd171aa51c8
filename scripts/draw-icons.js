// Redraws the app icons and launch marks. Run it when the mark changes.
import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {MARK_PATH} from '../src/theme/mark.js';

// colours.brand. The theme imports React Native, which Node cannot load.
const BRAND = '#0B6B66';
const GRID = 32;

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Gyeol/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Sizes are in points. One with a `corner` stands on the brand colour.
const STORE_ICON = {size: 1024, mark: 640, corner: 0};
const PLAIN_ICON = {size: 48, mark: 30, corner: 11};
// Launchers may cut away all but the middle 66 points.
const ADAPTIVE_ICON = {size: 108, mark: 46};
// Android 12 stretches any launch picture to 288 points.
const LAUNCH_MARK = {size: 288, mark: 96, colour: BRAND};

async function draw(file, {size, mark, corner, colour = 'white'}, scale = 1) {
  const margin = (size - mark) / 2;
  const picture = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
        width="${size * scale}" height="${size * scale}">
        <rect width="${size}" height="${size}" rx="${corner ?? 0}"
          fill="${corner === undefined ? 'none' : BRAND}"/>
        <path d="${MARK_PATH}" fill="${colour}"
          transform="translate(${margin} ${margin}) scale(${mark / GRID})"/>
      </svg>`),
  );
  const path = fileURLToPath(new URL(`../${file}`, import.meta.url));
  await mkdir(dirname(path), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (corner === 0 ? picture.removeAlpha() : picture).toFile(path);
}

for (const [name, scale] of Object.entries(DENSITIES)) {
  const icons = `${ANDROID}/mipmap-${name}`;
  await draw(`${icons}/ic_launcher.png`, PLAIN_ICON, scale);
  await draw(`${icons}/ic_launcher_foreground.png`, ADAPTIVE_ICON, scale);
  await draw(`${ANDROID}/drawable-${name}/launch_mark.png`, LAUNCH_MARK, scale);
}
await draw(`${IOS}/AppIcon.appiconset/icon.png`, STORE_ICON);
for (const scale of [2, 3]) {
  await draw(
    `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    LAUNCH_MARK,
    scale,
  );
}

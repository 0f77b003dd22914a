// Draws the app's icons from one shape: `npm run icons -w @live-chat/mobile`.
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

const ACCENT = [0xef, 0xa0, 0x4e];
const CANVAS = [0x24, 0x24, 0x24];
const WHITE = [0xff, 0xff, 0xff];

/** The distance to a message bubble one unit wide with three dots cut out; negative inside. */
function distanceToMark(x, y) {
  const corner = x > 0 && y > 0 ? 0.07 : 0.36;
  const [dx, dy] = [Math.abs(x) - 0.5 + corner, Math.abs(y) - 0.38 + corner];
  const outside = Math.hypot(Math.max(dx, 0), Math.max(dy, 0));
  const bubble = outside + Math.min(Math.max(dx, dy), 0) - corner;
  const dots = [-0.23, 0, 0.23].map((centre) => Math.hypot(x - centre, y) - 0.07);
  return Math.max(bubble, -Math.min(...dots));
}

/** `share` is the part of the picture's width that the mark takes. */
function draw(path, { side, share, ink = ACCENT, ground }) {
  const picture = new PNG({ width: side, height: side });
  const markWidth = side * share;
  const toMark = (pixel) => (pixel + 0.5 - side / 2) / markWidth;
  for (let pixel = 0; pixel < side * side; pixel++) {
    const distance = distanceToMark(toMark(pixel % side), toMark(Math.floor(pixel / side)));
    const cover = Math.min(Math.max(0.5 - distance * markWidth, 0), 1);
    const rgba = ground
      ? [...ground.map((under, channel) => under + (ink[channel] - under) * cover), 255]
      : [...ink, 255 * cover];
    picture.data.set(rgba.map(Math.round), pixel * 4);
  }
  writeFileSync(new URL(`../${path}`, import.meta.url), PNG.sync.write(picture));
}

draw('assets/icon.png', { side: 1024, share: 0.62, ground: CANVAS });
draw('assets/mark.png', { side: 1024, share: 0.44 });
draw('assets/notification.png', { side: 96, share: 0.9, ink: WHITE });
draw('assets/favicon.png', { side: 64, share: 1 });
draw('public/icon.png', { side: 512, share: 0.62, ground: CANVAS });

import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';

/** A rectangle on the page by its centre, turned clockwise by `angle` radians. `y` runs down. */
export type Frame = {x: number; y: number; width: number; height: number; angle: number};

export function leftOf(frame: Frame): number {
  return frame.x - frame.width / 2;
}

export function rightOf(frame: Frame): number {
  return frame.x + frame.width / 2;
}

/** The median over frames, in which a long one counts for more than a speck. */
export function typical(frames: readonly Frame[], valueOf: (frame: Frame) => number): number {
  const weightOf = ({width, height}: Frame) => width / height;
  let remaining = sumBy(frames, weightOf) / 2;
  const middle = sortBy(frames, valueOf).find(frame => (remaining -= weightOf(frame)) <= 0);
  return middle ? valueOf(middle) : 0;
}

/** The smallest frame at `angle` around frames that lie at about that angle. */
export function around(frames: readonly Frame[], angle: number): Frame {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {x, y, width, height} of frames) {
    left = Math.min(left, x * cos + y * sin - width / 2);
    right = Math.max(right, x * cos + y * sin + width / 2);
    top = Math.min(top, y * cos - x * sin - height / 2);
    bottom = Math.max(bottom, y * cos - x * sin + height / 2);
  }
  const along = (left + right) / 2;
  const down = (top + bottom) / 2;
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** Paper curls, so a row's slope is that of the long frames near it rather than the page's. */
function slopeNear(frame: Frame, guides: readonly Frame[]): number {
  const weightOf = (guide: Frame) =>
    (guide.width / guide.height) ** 2 / (1 + ((guide.y - frame.y) / (3 * guide.height)) ** 2);
  const weight = sumBy(guides, weightOf);
  return weight && Math.tan(sumBy(guides, guide => guide.angle * weightOf(guide)) / weight);
}

function shareColumn(a: Frame, b: Frame): boolean {
  const overlap = Math.min(rightOf(a), rightOf(b)) - Math.max(leftOf(a), leftOf(b));
  return overlap > 0.7 * Math.min(a.width, b.width);
}

/** Groups what stands side by side: rows from the top, each from the left. */
export function intoRows<T>(items: readonly T[], frameOf: (item: T) => Frame): T[][] {
  const frames = items.map(frameOf);
  const isLevel = frames.every(({angle}) => angle === 0);
  const guides = isLevel ? [] : frames.filter(({width, height}) => width > 3 * height);
  const middle = typical(frames, ({x}) => x);
  const placed = items.map(item => {
    const frame = frameOf(item);
    return {item, frame, level: frame.y - slopeNear(frame, guides) * (frame.x - middle)};
  });
  const rows: (typeof placed)[] = [];
  for (const next of sortBy(placed, ({level}) => level)) {
    const row = rows.at(-1) ?? [];
    const peers = row.slice(-8);
    const level = sumBy(peers, peer => peer.level) / peers.length;
    const height = sumBy(peers, peer => peer.frame.height) / peers.length;
    if (
      next.level - level < 0.25 * (height + next.frame.height) &&
      !peers.some(peer => shareColumn(peer.frame, next.frame))
    ) {
      row.push(next);
    } else {
      rows.push([next]);
    }
  }
  return rows.map(row => sortBy(row, ({frame}) => frame.x).map(({item}) => item));
}

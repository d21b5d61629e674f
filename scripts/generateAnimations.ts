/**
 * Writes the Lottie files in assets/animations/. The short keys are those of the Lottie format:
 * https://lottie.github.io/lottie-spec/
 */
import { writeFileSync } from 'node:fs';
import { lightTheme } from '../src/theme';

const FRAME_RATE = 30;
const FRAME_COUNT = 90;
const CONFETTI = { width: 390, height: 844, pieceCount: 42 };
const RAYS = { size: 200, rayCount: 12, radius: 84 };

const { brand, amber, green, blue, violet, red } = lightTheme.tones;
const CONFETTI_COLORS = [brand, amber, green, blue, violet, red].map((tone) => tone.solid);

function createConstant(value: number | number[]): object {
  return { a: 0, k: value };
}

/** A linear transition from `from` at `startFrame` to `to` at `endFrame`. */
function createTransition(
  from: number[],
  to: number[],
  startFrame = 0,
  endFrame = FRAME_COUNT,
): object {
  const easing = { o: { x: 0.3, y: 0.3 }, i: { x: 0.7, y: 0.7 } };
  return {
    a: 1,
    k: [
      { t: startFrame, s: from, ...easing },
      { t: endFrame, s: to },
    ],
  };
}

interface Rectangle {
  size: number[];
  center: number[];
  color: string;
  position: object;
  rotation: object;
}

function createRectangleLayer(
  { size, center, color, position, rotation }: Rectangle,
  index: number,
): object {
  const channels = [1, 3, 5].map((start) =>
    Number((parseInt(color.slice(start, start + 2), 16) / 255).toFixed(3)),
  );
  return {
    ty: 4,
    ind: index + 1,
    ip: 0,
    op: FRAME_COUNT,
    st: 0,
    ks: {
      p: position,
      r: rotation,
      a: createConstant([0, 0, 0]),
      s: createConstant([100, 100, 100]),
      o: createConstant(100),
    },
    shapes: [
      { ty: 'rc', d: 1, s: createConstant(size), p: createConstant(center), r: createConstant(3) },
      { ty: 'fl', r: 1, c: createConstant([...channels, 1]), o: createConstant(100) },
    ],
  };
}

/** Spreads indexes evenly over 0–`range` without a random source, so the output is reproducible. */
function scatterIndex(index: number, prime: number, range: number): number {
  return Math.round((((index + 1) * Math.sqrt(prime)) % 1) * range);
}

function createConfettiPiece(index: number): Rectangle {
  const startX = scatterIndex(index, 2, CONFETTI.width);
  const endX = startX + scatterIndex(index, 3, 160) - 80;
  const startFrame = scatterIndex(index, 5, 28);
  const endFrame = startFrame + 42 + scatterIndex(index, 7, 18);
  return {
    size: index % 4 === 0 ? [7, 7] : [8, 16],
    center: [0, 0],
    color: CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? brand.solid,
    position: createTransition(
      [startX, -20, 0],
      [endX, CONFETTI.height + 20, 0],
      startFrame,
      endFrame,
    ),
    rotation: createTransition([0], [scatterIndex(index, 11, 1800) - 900]),
  };
}

/** Long and short rays alternate, so turning by two rays makes a seamless loop. */
function createRay(index: number): Rectangle {
  const angleStep = 360 / RAYS.rayCount;
  const isLong = index % 2 === 0;
  return {
    size: [6, isLong ? 22 : 12],
    center: [0, -RAYS.radius],
    color: isLong ? amber.solid : brand.solid,
    position: createConstant([RAYS.size / 2, RAYS.size / 2, 0]),
    rotation: createTransition([index * angleStep], [(index + 2) * angleStep]),
  };
}

function writeAnimation(
  name: string,
  width: number,
  height: number,
  rectangles: Rectangle[],
): void {
  const animation = {
    v: '5.7.0',
    nm: name,
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: width,
    h: height,
    assets: [],
    layers: rectangles.map(createRectangleLayer),
  };
  writeFileSync(`assets/animations/${name}.json`, `${JSON.stringify(animation)}\n`);
}

const pieces = Array.from({ length: CONFETTI.pieceCount }, (_, index) =>
  createConfettiPiece(index),
);
const rays = Array.from({ length: RAYS.rayCount }, (_, index) => createRay(index));
writeAnimation('confetti', CONFETTI.width, CONFETTI.height, pieces);
writeAnimation('rays', RAYS.size, RAYS.size, rays);

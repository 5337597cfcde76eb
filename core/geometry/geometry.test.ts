import {
  createIntervalAround,
  divideInterval,
  encloseBounds,
  enclosePoints,
  expandInterval,
  getCenter,
  getCorners,
  getEndIntervals,
  ORIGIN,
  rotateAboutY,
  transformBoundsToScene,
  transformToItem,
  transformToScene,
} from '.';

const bounds = { position: { x: 10, y: 20, z: 30 }, size: { x: 600, y: 720, z: 560 } };

describe('bounds', () => {
  it('finds the center of a box', () => {
    expect(getCenter(bounds)).toEqual({ x: 310, y: 380, z: 310 });
  });

  it('lists eight distinct corners', () => {
    expect(new Set(getCorners(bounds).map((corner) => JSON.stringify(corner))).size).toBe(8);
  });

  it('encloses several boxes', () => {
    const other = { position: { x: -90, y: 100, z: 0 }, size: { x: 50, y: 900, z: 10 } };
    expect(encloseBounds([bounds, other])).toEqual({
      position: { x: -90, y: 20, z: 0 },
      size: { x: 700, y: 980, z: 590 },
    });
  });

  it('encloses no points in an empty box at the origin', () => {
    expect(enclosePoints([])).toEqual({ position: ORIGIN, size: ORIGIN });
  });
});

describe('transforms', () => {
  it('turns the front to the right at exactly 90 degrees', () => {
    expect(rotateAboutY({ x: 100, y: 5, z: 560 }, 90)).toEqual({ x: 560, y: 5, z: -100 });
  });

  it('swaps the width and depth of a box at 90 degrees', () => {
    const transform = { position: { x: 1000, y: 0, z: 2000 }, rotationY: 90 };
    expect(transformBoundsToScene(bounds, transform)).toEqual({
      position: { x: 1030, y: 20, z: 1390 },
      size: { x: 560, y: 720, z: 600 },
    });
  });

  it('inverts transformToScene with transformToItem', () => {
    const transform = { position: { x: 1000, y: 50, z: -200 }, rotationY: 37 };
    expect(transformToItem(transformToScene(bounds.size, transform), transform)).toEqual({
      x: expect.closeTo(600),
      y: 720,
      z: expect.closeTo(560),
    });
  });
});

describe('intervals', () => {
  const interval = { start: 100, end: 700 };

  it('centers an interval on a point', () => {
    expect(createIntervalAround(400, 600)).toEqual(interval);
  });

  it('shrinks an interval by a negative margin', () => {
    expect(expandInterval(interval, -18)).toEqual({ start: 118, end: 682 });
  });

  it('divides an interval equally', () => {
    expect(divideInterval(interval, 2)).toEqual([
      { start: 100, end: 400 },
      { start: 400, end: 700 },
    ]);
  });

  it('returns both ends of an interval', () => {
    expect(getEndIntervals(interval, 18)).toEqual([
      { start: 100, end: 118 },
      { start: 682, end: 700 },
    ]);
  });
});

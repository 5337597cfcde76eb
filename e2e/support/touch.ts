const MOVE_STEP_COUNT = 8;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each of `startPoints`, with real touch events, until `end()` or `cancel()`. */
export async function startTouch(page, ...startPoints) {
  const session = await page.context().newCDPSession(page);
  const dispatchEvent = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  let currentPoints = startPoints;
  await dispatchEvent('touchStart', currentPoints);
  return {
    /** Moves each finger to its point in a straight line. */
    async moveTo(...endPoints) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * fraction,
          y: y + (endPoints[index].y - y) * fraction,
        }));
        await dispatchEvent('touchMove', points);
      }
      currentPoints = endPoints;
    },
    /** Moves each finger to its point with a single event. */
    moveOnce(...endPoints) {
      currentPoints = endPoints;
      return dispatchEvent('touchMove', endPoints);
    },
    end: () => dispatchEvent('touchEnd', []),
    cancel: () => dispatchEvent('touchCancel', []),
  };
}

/** Drags one finger from `from` to `to`, and lifts it. */
export async function dragTouch(page, from, to) {
  const touch = await startTouch(page, from);
  await touch.moveTo(to);
  await touch.end();
}

/** Changes the distance between two fingers that lie on either side of `center`. */
export async function pinchTouch(page, center, startDistance, endDistance) {
  const getPoints = (distance) => [
    { x: center.x - distance / 2, y: center.y },
    { x: center.x + distance / 2, y: center.y },
  ];
  const touch = await startTouch(page, ...getPoints(startDistance));
  await touch.moveTo(...getPoints(endDistance));
  await touch.end();
}

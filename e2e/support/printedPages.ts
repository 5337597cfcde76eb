/** Runs in the page. Returns the texts that are under 7 pt, outside their page or overlapping. */
function findTextFaults() {
  const POINTS_PER_PIXEL = 0.75;
  /** The share of a text's bounding box above its capitals, and below its baseline. */
  const BLANK_SHARE = 0.2;

  function getGlyphBox(text) {
    const { left, top, right, bottom, width, height } = text.getBoundingClientRect();
    const isVertical = text.hasAttribute('transform');
    const [insetX, insetY] = isVertical ? [BLANK_SHARE * width, 0] : [0, BLANK_SHARE * height];
    return {
      left: left + insetX,
      top: top + insetY,
      right: right - insetX,
      bottom: bottom - insetY,
    };
  }

  return [...document.querySelectorAll('section > svg')].flatMap((svg) => {
    const pageBox = svg.getBoundingClientRect();
    const texts = [...svg.querySelectorAll('text')];
    const boxes = texts.map(getGlyphBox);
    return texts.flatMap((text, index) => {
      const { left, top, right, bottom } = boxes[index];
      const { a, b } = text.getScreenCTM();
      const sizePt = Number(text.getAttribute('font-size')) * Math.hypot(a, b) * POINTS_PER_PIXEL;
      const overflowPx = Math.max(
        pageBox.left - left,
        right - pageBox.right,
        bottom - pageBox.bottom,
      );
      const hasOverlap = boxes
        .slice(index + 1)
        .some(
          (box) => box.left < right && left < box.right && box.top < bottom && top < box.bottom,
        );
      return [sizePt < 6.99 && 'too small', overflowPx > 1 && 'clipped', hasOverlap && 'overlaps']
        .filter(Boolean)
        .map((fault) => `${fault}: ${text.textContent}`);
    });
  });
}

/** Prints a document's `html` in `page`, as Android's web view does. */
export async function printDocument(page, html) {
  await page.setViewportSize({ width: 1000, height: 1200 });
  await page.setContent(html);
  const textFaults = await page.evaluate(findTextFaults);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return { textFaults, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}

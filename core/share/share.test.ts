import { getPlanTemplate } from '../catalog';
import {
  createBuildProject,
  createCustomBoxItem,
  createPlanProject,
  generateDesign,
} from '../project';
import { createSnapshot } from './createSnapshot';
import { describeOverallSize, listDesignFinishes } from './designSummary';
import { getShareUrl } from './shareUrl';
import { drawDesign } from '../drawing';
import { createQuotedCabinet } from '../quote/testing/sampleQuotes';

function createPlan(templateId, itemFields = {}) {
  const content = createPlanProject(getPlanTemplate(templateId), { itemId: 'a', unit: 'mm' });
  return { ...content, items: [{ ...content.items[0], ...itemFields }] };
}

describe('createSnapshot', () => {
  it("draws the same picture as the maker's design", () => {
    const content = createPlan('three-bay-wardrobe');
    const { design } = JSON.parse(JSON.stringify(createSnapshot(content)));
    const options = { fronts: 'open' };
    expect(drawDesign(design, options)).toBe(drawDesign(generateDesign(content), options));
  });

  it('holds nothing of a quote whose total is hidden', () => {
    const { quote, ...content } = createQuotedCabinet({ showsTotalOnLink: false });
    expect(createSnapshot({ ...content, quote })).toEqual(createSnapshot(content));
  });

  it("omits the maker's assembly steps", () => {
    const { design } = createSnapshot(createPlan('base-cabinet'));
    expect(design.items[0].model.assemblySteps).toEqual([]);
  });
});

describe('listDesignFinishes', () => {
  it('lists the body and the fronts', () => {
    expect(listDesignFinishes(generateDesign(createPlan('base-cabinet')))).toEqual([
      { finishId: 'oak', name: 'Oak melamine', uses: 'Body' },
      { finishId: 'sage', name: 'Sage melamine', uses: 'Fronts' },
    ]);
  });

  it('merges the uses of one board', () => {
    const design = generateDesign(createPlan('base-cabinet', { frontFinishId: 'oak' }));
    expect(listDesignFinishes(design)).toMatchObject([{ uses: 'Body, fronts' }]);
  });

  it('omits the front finish of a plan without fronts', () => {
    const design = generateDesign(createPlan('bookcase', { frontFinishId: 'navy' }));
    expect(listDesignFinishes(design)).toMatchObject([{ uses: 'Body' }]);
  });

  it('names a worktop without a board material', () => {
    const worktop = createCustomBoxItem({
      id: 'a',
      name: 'Worktop',
      customBox: { w: 1200, h: 38, d: 600 },
      componentKind: 'worktop',
      finishId: 'walnut',
    });
    const design = generateDesign({ ...createBuildProject('mm'), items: [worktop] });
    expect(listDesignFinishes(design)).toMatchObject([{ name: 'Walnut', uses: 'Worktop' }]);
  });
});

describe('describeOverallSize', () => {
  it('adds the 18 mm fronts to the 560 mm depth', () => {
    expect(describeOverallSize(generateDesign(createPlan('base-cabinet')), 'mm')).toBe(
      '600 × 720 × 578 mm overall, without handles',
    );
  });

  it('returns null when the stated size is the overall size', () => {
    expect(describeOverallSize(generateDesign(createPlan('bookcase')), 'mm')).toBeNull();
  });
});

it("keeps a proxy's path prefix in the share URL", () => {
  expect(getShareUrl('https://example.test/api', 'abc')).toBe('https://example.test/api/view#abc');
});

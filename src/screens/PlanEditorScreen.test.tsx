import { fireEvent, screen } from '@testing-library/react-native';

import { openEditor, startSliderDrag } from '@/components/editor/testing/editorSteps';
import { getProjectCutList } from '@/hooks/useCutList';

import { chooseOption, enterValue, getTextInput, pressControl } from '../../dev/testing/renderApp';

describe('typed lengths', () => {
  async function readCutListLengths(partLabels) {
    await pressControl('Cut list');
    const lengthsMm = partLabels.map((partLabel) => {
      const row = screen.getByLabelText(new RegExp(`^A\\d+ ${partLabel},`));
      return Number(row.props.accessibilityLabel.match(/finished (\d+)/)[1]);
    });
    await pressControl('Back');
    return lengthsMm;
  }

  it('acceptance 3: a width of 800 for 600 adds 200 mm to the top, bottom and shelf', async () => {
    await openEditor('base-cabinet');
    expect(await readCutListLengths(['Top', 'Bottom', 'Shelf'])).toEqual([564, 564, 562]);
    await enterValue('Width', '800');
    expect(await readCutListLengths(['Top', 'Bottom', 'Shelf'])).toEqual([764, 764, 762]);
  });

  it('acceptance 4: a width below the minimum shows an error and keeps the model', async () => {
    const editor = await openEditor('base-cabinet');
    const initialContent = editor.getContent();
    await enterValue('Width', '299');
    expect(screen.getByText('Width must be at least 300 mm.')).toBeOnTheScreen();
    expect(getTextInput('Width')).toHaveProp('aria-invalid', true);
    expect(editor.getContent()).toBe(initialContent);
  });

  it('acceptance 5: a depth of 610 mm displays as 24 in', async () => {
    const editor = await openEditor('base-cabinet', { params: { depthMm: 610 } });
    await chooseOption('Unit', 'in');
    expect(getTextInput('Depth')).toHaveDisplayValue('24');
    expect(editor.getParams().depthMm).toBe(610);
  });

  it('keeps a thickness of 23/32 in through a unit change and an untyped blur', async () => {
    const editor = await openEditor('base-cabinet', { unit: 'in' });
    await enterValue('Thickness', '23/32');
    await chooseOption('Unit', 'mm');
    fireEvent(getTextInput('Thickness'), 'focus');
    fireEvent(getTextInput('Thickness'), 'blur');
    await chooseOption('Unit', 'in');
    expect(editor.getParams().thicknessMm).toBe(18.25625);
    expect(getTextInput('Thickness')).toHaveDisplayValue('23/32');
  });

  it('gives items with thicknesses typed as 23/32 and 0.71875 the same board', async () => {
    const editor = await openEditor('bookcase', { unit: 'in' });
    await enterValue('Thickness', '23/32');
    const fractionItem = { ...editor.getContent().items[0], id: 'fraction' };
    await enterValue('Thickness', '3/4');
    await enterValue('Thickness', '0.71875');
    const content = editor.getContent();
    const { cutList } = getProjectCutList({ ...content, items: [...content.items, fractionItem] });
    expect(cutList.boards.map(({ board }) => board.thicknessMm)).toEqual([18.25625, 6.35]);
  });

  it('parses uncommitted text in the unit that it was typed in', async () => {
    const editor = await openEditor('base-cabinet');
    fireEvent.changeText(getTextInput('Width'), '450');
    await chooseOption('Unit', 'cm');
    expect(editor.getParams().widthMm).toBe(450);
  });

  it('does not open the cut list while a field is invalid', async () => {
    const editor = await openEditor('base-cabinet');
    fireEvent.changeText(getTextInput('Width'), '8000');
    await pressControl('Cut list');
    expect(editor.getRouteName()).toBe('PlanEditor');
  });
});

describe('sliders', () => {
  it('previews a drag without committing it', async () => {
    const editor = await openEditor('base-cabinet');
    await (await startSliderDrag('Width')).moveToPercent(50);
    expect(editor.getParams().widthMm).toBe(750);
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('commits a whole drag as one undo step', async () => {
    const editor = await openEditor('base-cabinet');
    const drag = await startSliderDrag('Width');
    await drag.moveToPercent(50);
    await drag.moveToPercent(100);
    await drag.end();
    await pressControl('Undo');
    expect(editor.getParams().widthMm).toBe(600);
    await pressControl('Redo');
    expect(editor.getParams().widthMm).toBe(1200);
  });

  it('stops at the last valid value and names the limit', async () => {
    const editor = await openEditor('chest-of-drawers');
    const drag = await startSliderDrag('Height');
    await drag.moveToPercent(0);
    await drag.end();
    // An 80 plinth and five fronts of 120 with gaps of 3 need 695.
    expect(editor.getParams().heightMm).toBe(700);
    expect(screen.getByText(/Height must be at least 695 mm/)).toBeOnTheScreen();
  });

  it('cancels the preview when the slider unmounts during a drag', async () => {
    const editor = await openEditor('base-cabinet');
    await (await startSliderDrag('Width')).moveToPercent(50);
    await pressControl('Checks');
    expect(editor.getParams().widthMm).toBe(600);
  });

  it('moves in half inches when the unit is inches', async () => {
    await openEditor('base-cabinet', { unit: 'in' });
    await (await startSliderDrag('Width')).moveToPercent(50);
    expect(getTextInput('Width')).toHaveDisplayValue('29 1/2');
  });
});

describe('steppers', () => {
  it('merges consecutive taps into one undo step', async () => {
    const editor = await openEditor('base-cabinet');
    await pressControl('Interior');
    await pressControl('More shelves');
    await pressControl('More shelves');
    expect(editor.getParams().shelfCount).toBe(3);
    await pressControl('Undo');
    expect(editor.getParams().shelfCount).toBe(1);
  });

  it('refuses a count that does not fit the height', async () => {
    const editor = await openEditor('chest-of-drawers', { params: { heightMm: 700 } });
    await pressControl('Interior');
    await pressControl('More drawers');
    expect(screen.getByText('At this height, 5 drawers at most.')).toBeOnTheScreen();
    expect(editor.getParams().drawerCount).toBe(5);
  });
});

describe('construction settings', () => {
  it('offers inch stock when a metric project is shown in inches', async () => {
    const editor = await openEditor('base-cabinet');
    await chooseOption('Unit', 'in');
    await pressControl('Use inch stock');
    expect(editor.getContent().settings.construction).toMatchObject({
      measurementSystem: 'inch',
      backThicknessMm: 6.35,
    });
  });

  it('stores a valid length', async () => {
    const editor = await openEditor('base-cabinet');
    await pressControl('Interior');
    await enterValue('Front gap', '2,5');
    expect(editor.getContent().settings.construction.frontGapMm).toBe(2.5);
  });

  it('names both limits of a length that is out of range', async () => {
    await openEditor('base-cabinet');
    await pressControl('Interior');
    await enterValue('Back thickness', '18');
    expect(screen.getByText('Back thickness must be from 3 mm to 12.7 mm.')).toBeOnTheScreen();
  });

  it('refuses a setting that makes the item unbuildable', async () => {
    const editor = await openEditor('chest-of-drawers', { params: { heightMm: 695 } });
    await pressControl('Interior');
    await enterValue('Front gap', '5');
    expect(screen.getByText(/“Chest of drawers” can't be built/)).toBeOnTheScreen();
    expect(editor.getContent().settings.construction.frontGapMm).toBe(3);
  });
});

describe('finishes', () => {
  it.each([
    ['share', 'chest-of-drawers', 'plywood'],
    ['do not share', 'base-cabinet', 'melamine'],
  ])('with a plywood carcass, fronts that %s its board in %s are %s', async (_, id, expected) => {
    const editor = await openEditor(id);
    await pressControl('Finish');
    await chooseOption('Carcass material', 'Plywood');
    expect(editor.getContent().items[0].frontMaterial).toBe(expected);
  });

  it('changes the fronts without changing the carcass', async () => {
    const editor = await openEditor('base-cabinet');
    await pressControl('Finish');
    await chooseOption('Fronts finish', 'Navy');
    await chooseOption('Fronts material', 'MDF');
    expect(editor.getContent().items[0]).toMatchObject({
      material: 'melamine',
      finishId: 'oak',
      frontMaterial: 'mdf',
      frontFinishId: 'navy',
    });
  });

  it('estimates one sheet fewer once the fronts share the board of the carcass', async () => {
    await openEditor('base-cabinet');
    expect(screen.getByText('About 3 sheets')).toBeOnTheScreen();
    await pressControl('Finish');
    await chooseOption('Fronts finish', 'Oak');
    expect(screen.getByText('About 2 sheets')).toBeOnTheScreen();
  });
});

describe('design checks', () => {
  it('clears a sagging shelf with its fix', async () => {
    const editor = await openEditor('bookcase', { params: { widthMm: 1200 } });
    await pressControl('Checks, 1');
    await pressControl('Add a divider');
    expect(editor.getParams().bayCount).toBe(2);
    expect(screen.getByText('No problems found')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { createBuildProject } from '@core/project';
import { getClientTotal } from '@core/quote';
import { createQuotedCabinet } from '@core/quote/testing/sampleQuotes';

import {
  enterValue,
  getTextInput,
  pressControl,
  renderProjectScreen,
} from '../../dev/testing/renderApp';

const OAK_SHEET_LABEL = 'Oak melamine · 18 mm, per sheet';
const quotedCabinet = createQuotedCabinet();
const staleCountCabinet = createQuotedCabinet({
  sheetCountOverrides: { 'melamine:oak:18': { sheetCount: 3, fingerprint: 'earlier' } },
});
const unquotedCabinet = { ...quotedCabinet, quote: undefined };

/** Opens `routeName` for the first of `projects`. */
function openProject(projects = [quotedCabinet], routeName = 'Quote') {
  return renderProjectScreen(routeName, { projects });
}

describe('a new quote', () => {
  it("starts in the device's currency with every price missing", async () => {
    await openProject([unquotedCabinet]);
    expect(screen.getByRole('button', { name: 'Currency, GBP' })).toBeOnTheScreen();
    expect(screen.getByText('11 lines to price')).toBeOnTheScreen();
  });

  it("starts from the last quote's prices", async () => {
    const app = await openProject([unquotedCabinet, quotedCabinet]);
    await pressControl('Save');
    expect(app.getSavedContent().quote.unitPricesMinor).toEqual(
      quotedCabinet.quote.unitPricesMinor,
    );
  });

  it('closes without a confirmation dialog while it is unedited', async () => {
    const app = await openProject([unquotedCabinet]);
    await pressControl('Back');
    expect(app.getRouteName()).toBe('Home');
  });
});

describe('editing', () => {
  it('saves a price that is still being typed', async () => {
    const app = await openProject();
    fireEvent.changeText(getTextInput(OAK_SHEET_LABEL), '€162,50');
    await pressControl('Save');
    // 456.88 + 125.64 markup + 110.68 tax
    expect(screen.getByText('€693.20')).toBeOnTheScreen();
    expect(getClientTotal(app.getSavedContent()).amountMinor).toBe(69_320);
  });

  it('keeps an ambiguous price in its field and does not save it', async () => {
    const app = await openProject();
    await enterValue(OAK_SHEET_LABEL, '1,200');
    await pressControl('Save');
    expect(getTextInput(OAK_SHEET_LABEL).props).toMatchObject({
      value: '1,200',
      'aria-invalid': true,
    });
    expect(app.getSavedContent().quote).toEqual(quotedCabinet.quote);
  });

  it('adds an extra line to the total', async () => {
    await openProject();
    fireEvent.press(screen.getByText('Add a line'));
    await enterValue('Name', 'Lighting');
    await pressControl('Add');
    await enterValue('Lighting', '100');
    expect(screen.getByText('€693.20')).toBeOnTheScreen();
  });

  it('removes an extra line', async () => {
    const app = await openProject();
    await pressControl('Change Delivery');
    await pressControl('Remove');
    expect(app.draftActions.getContent().quote.extraLines).toEqual([]);
  });

  it('keeps the figures when the currency changes', async () => {
    await openProject();
    await pressControl('Currency, EUR');
    await enterValue('Search currencies', 'kuwait');
    fireEvent.press(screen.getByText(/Kuwaiti/));
    await pressControl('Keep the figures');
    expect(getTextInput(OAK_SHEET_LABEL).props.value).toBe('62.500');
  });

  it('reports a sheet count that a design change made stale', async () => {
    const app = await openProject();
    await pressControl('Change Oak melamine · 18 mm');
    await enterValue('Sheets to charge', '0.5');
    await pressControl('Done');
    const [item] = quotedCabinet.items;
    const items = [{ ...item, params: { ...item.params, widthMm: 500 } }];
    await act(async () => app.draftActions.edit((content) => ({ ...content, items })));
    expect(screen.getByText(/changed after you entered 0.5 sheets/)).toBeOnTheScreen();
  });

  it('returns to the estimate of a stale sheet count', async () => {
    await openProject([staleCountCabinet]);
    await pressControl('Change Oak melamine · 18 mm');
    await pressControl('Use estimate');
    expect(screen.getByText('€541.47')).toBeOnTheScreen();
  });

  it("takes a sheet count from the project's layout", async () => {
    const app = await openProject([staleCountCabinet], 'OptimizeProject');
    await pressControl('Run');
    await app.navigate('Quote', { projectId: app.projectId });
    await pressControl('Change Oak melamine · 18 mm');
    await pressControl('Charge 1');
    expect(screen.getByText('€541.47')).toBeOnTheScreen();
  });

  it('asks before leaving unsaved prices', async () => {
    await openProject();
    await enterValue(OAK_SHEET_LABEL, '70');
    await pressControl('Back');
    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  it('keeps typed text in the draft when returning to the cut list', async () => {
    const app = await openProject([quotedCabinet], 'CutList');
    await pressControl('Quote');
    fireEvent.changeText(getTextInput('Hours of work'), '8');
    await pressControl('Back');
    expect(app.getRouteName()).toBe('CutList');
    expect(app.draftActions.getContent().quote.labourHours).toBe(8);
  });
});

describe('the PDF', () => {
  it('is shared with the total and a client name that is still being typed', async () => {
    const { services } = await openProject();
    await pressControl('Quote PDF');
    fireEvent.changeText(getTextInput('Client'), 'Ana Ruiz');
    await pressControl('Save and share');
    await screen.findByText('PDF saved to your files.');
    expect(services.files.sharedFileNames).toEqual(['Base cabinet quote.pdf']);
    expect(services.files.saved.get('Base cabinet quote.pdf').html).toMatch(/Ana Ruiz.*€541\.47/s);
  });

  it('saves its details when nothing else is unsaved', async () => {
    const app = await openProject();
    await pressControl('Quote PDF');
    await enterValue('Client', 'Ana Ruiz');
    await pressControl('Save and share');
    await screen.findByText('PDF saved to your files.');
    expect(app.getSavedContent().quote.clientName).toBe('Ana Ruiz');
  });

  it('leaves an unsaved price unsaved', async () => {
    const app = await openProject();
    await enterValue(OAK_SHEET_LABEL, '99');
    await pressControl('Quote PDF');
    await enterValue('Client', 'Ana Ruiz');
    await pressControl('Save and share');
    await screen.findByText('PDF saved to your files.');
    expect(app.getSavedContent().quote).toEqual(quotedCabinet.quote);
  });

  it('is refused while a price is missing', async () => {
    await openProject();
    fireEvent.changeText(getTextInput(OAK_SHEET_LABEL), '');
    await pressControl('Quote PDF');
    expect(screen.getByText('No total to send yet')).toBeOnTheScreen();
    expect(screen.queryByText('Save and share')).toBeNull();
  });
});

it('shows no quote for an empty design', async () => {
  await openProject([createBuildProject('mm')]);
  expect(screen.getByText('Nothing to quote yet')).toBeOnTheScreen();
});

it('hides the footer while the keyboard is open in a short window', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), height: 390 } });
  await openProject();
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 200 } }),
  );
  expect(screen.queryByText('Quote PDF')).toBeNull();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByText('Quote PDF')).toBeOnTheScreen();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button, FieldScope, LengthField, Slider, useCommitFields } from '.';

describe('LengthField', () => {
  const onCommit = jest.fn();
  const onSave = jest.fn();
  const getInput = () => screen.getByLabelText('Width');

  function SaveButton() {
    const commitFields = useCommitFields();
    return <Button label="Save" onPress={() => onSave(commitFields())} />;
  }

  function Form(fieldProps) {
    return (
      <FieldScope>
        <LengthField label="Width" valueMm={610} unit="mm" onCommit={onCommit} {...fieldProps} />
        <SaveButton />
      </FieldScope>
    );
  }

  function typeText(text) {
    fireEvent(getInput(), 'focus');
    fireEvent.changeText(getInput(), text);
  }

  afterEach(() => {
    onCommit.mockReset();
    onSave.mockReset();
  });

  it('does not commit a rounded value that the user did not type', () => {
    render(<Form unit="in" />);
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'blur');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('commits once when submit is followed by blur', () => {
    render(<Form />);
    typeText('800');
    fireEvent(getInput(), 'submitEditing');
    fireEvent(getInput(), 'blur');
    expect(onCommit.mock.calls).toEqual([[800]]);
  });

  it('keeps text that does not parse, beside its error', () => {
    render(<Form />);
    typeText('1000*600');
    fireEvent(getInput(), 'blur');
    expect(getInput()).toHaveDisplayValue('1000*600');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter one measurement in each field.');
  });

  it('shows the refusal that onCommit returns', () => {
    onCommit.mockReturnValue('At least 200 mm.');
    render(<Form />);
    typeText('10');
    fireEvent(getInput(), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent('At least 200 mm.');
  });

  it('replaces refused text when valueMm changes', () => {
    render(<Form />);
    typeText('wide');
    fireEvent(getInput(), 'blur');
    screen.rerender(<Form valueMm={700} />);
    expect(getInput()).toHaveDisplayValue('700');
  });

  it('never parses text in a unit other than the one it was typed in', () => {
    render(<Form />);
    typeText('800');
    screen.rerender(<Form unit="in" />);
    fireEvent(getInput(), 'blur');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('replaces the fractional part with the pressed fraction key', () => {
    render(<Form unit="in" />);
    typeText('23 1/2');
    fireEvent.press(screen.getByRole('button', { name: '5/8' }));
    expect(getInput()).toHaveDisplayValue('23 5/8');
  });

  it('commits the focused field through useCommitFields', () => {
    render(<Form />);
    typeText('800');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onCommit).toHaveBeenCalledWith(800);
  });

  it('reports invalid text through useCommitFields', () => {
    render(<Form />);
    typeText('1,200');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onSave).toHaveBeenCalledWith(false);
  });

  it('keeps the typed text while a live commit changes valueMm', () => {
    render(<Form live />);
    typeText('18.');
    screen.rerender(<Form live valueMm={18} />);
    expect(getInput()).toHaveDisplayValue('18.');
  });
});

describe('Slider', () => {
  async function renderSlider() {
    const onCommit = jest.fn();
    render(
      <GestureHandlerRootView>
        <Slider
          label="Width"
          value={600}
          valueText="600 mm"
          min={200}
          max={1200}
          step={10}
          onPreview={jest.fn()}
          onCommit={onCommit}
        />
      </GestureHandlerRootView>,
    );
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 128 } } });
    // Gesture Handler adopts the callbacks of a render asynchronously.
    await act(() => new Promise(setImmediate));
    return onCommit;
  }

  it('commits a whole drag once, at its last position', async () => {
    const onCommit = await renderSlider();
    fireGestureHandler(getByGestureTestId('Width'), [
      { state: State.ACTIVE, x: 54 },
      { x: 64 },
      { x: 74 },
      { state: State.END, x: 74 },
    ]);
    expect(onCommit.mock.calls).toEqual([[800]]);
  });

  it('moves one step on the increment accessibility action', async () => {
    const onCommit = await renderSlider();
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(onCommit).toHaveBeenCalledWith(610);
  });
});

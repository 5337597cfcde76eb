import { render, screen } from '@testing-library/react-native';

import { Button, LIMITED_FONT_SCALE, ScreenHeader, Text } from '.';

describe('Text', () => {
  it.each([
    ['Oak melamine · 18 mm', 'Oak melamine · 18\u00A0mm'],
    ['77 31/32 × 23 in', '77\u00A031/32 × 23\u00A0in'],
    ['4 missing, 2 inside', '4 missing, 2 inside'],
  ])('puts no-break spaces only inside the lengths of "%s"', (text, expectedText) => {
    render(<Text>{text}</Text>);
    expect(screen.toJSON().children).toEqual([expectedText]);
  });

  it('puts a no-break space in a length that is one of several children', () => {
    const size = '22 31/32';
    render(<Text>Cut {size}</Text>);
    expect(screen.toJSON().children).toEqual(['Cut ', '22\u00A031/32']);
  });

  it('limits the font scale of a button in a header', () => {
    render(
      <ScreenHeader title="Quote">
        <Button label="Save" onPress={jest.fn()} />
      </ScreenHeader>,
    );
    expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', LIMITED_FONT_SCALE);
  });
});

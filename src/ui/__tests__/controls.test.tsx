import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '@test/renderApp';
import { Keyboard, Platform, ScrollView } from 'react-native';

import { SegmentedControl } from '../SegmentedControl';

describe('a number input', () => {
  async function renderDelayEditor() {
    await renderApp();
    await pressControls('tab-settings', 'settings-audio-delay-button');
    return screen.getByTestId('settings-audio-delay-input');
  }

  it('dismisses the keyboard at the next press when nothing was typed', async () => {
    await renderApp();
    fireEvent(screen.getByTestId('metronome-bpm-input'), 'focus');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControls('tab-settings');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('shows the value of a slider that moves while a number is being typed', async () => {
    const input = await renderDelayEditor();
    fireEvent.changeText(input, '75');

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(input).toHaveDisplayValue('10');
  });
});

describe('a slider', () => {
  it('has no role that replaces the adjustable trait on iOS', async () => {
    await renderApp();

    expect(screen.getByRole('adjustable', { name: 'Volume' })).not.toHaveProp(
      'role',
      'slider',
    );
  });
});

describe('a tab', () => {
  it("has a role that the platform's screen reader announces", async () => {
    await renderApp();

    expect(screen.getByTestId('tab-history')).toHaveProp(
      'role',
      Platform.OS === 'ios' ? 'button' : 'tab',
    );
  });
});

describe('a segmented control', () => {
  it('scrolls to a segment that a preset selects', () => {
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    const props = {
      label: 'Mode',
      options: ['first', 'last'].map(value => ({ value, label: value })),
      onChange: () => {},
      testID: 'mode',
    };
    render(<SegmentedControl {...props} value="first" />);
    fireEvent(screen.getByTestId('mode-last'), 'layout', {
      nativeEvent: { layout: { x: 444 } },
    });

    screen.rerender(<SegmentedControl {...props} value="last" />);

    expect(scrollTo.mock.calls).toEqual([[{ x: 400, animated: true }]]);
  });
});

import { screen, within } from '@testing-library/react-native';

import { renderWeather } from '../support/render-weather';

describe('weather online', () => {
  beforeEach(() => renderWeather());

  it('shows the current conditions', () => {
    expect(screen.getByLabelText('Wind 9 kt from the northwest')).toBeOnTheScreen();
    for (const text of ['310° NW', '17 kt', '57° F', '75 %', '3,200 ft AGL', 'Updated 9:41 AM']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    // The forecast and the METAR each give a visibility.
    expect(screen.getAllByText('10+ SM')).toHaveLength(2);
  });

  it('shows a precipitation chart of 60 points', () => {
    const chart = screen.getByLabelText('Precipitation chart for the next 60 minutes');

    expect(within(chart).getAllByTestId('precip-bar')).toHaveLength(60);
    expect(screen.getByText('Light rain starting in 25 min')).toBeOnTheScreen();
  });
});

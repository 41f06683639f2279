import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderComponent} from '../../dev/testing/renderApp';
import {AppText} from './AppText';

it('announces an alert', async () => {
  await renderComponent(<AppText role="alert">Enter an address.</AppText>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an address.');
});

it('passes aria-live to the native text as a live region', async () => {
  await renderComponent(<AppText aria-live="polite">3 of 4</AppText>);

  expect(screen.getByText('3 of 4')).toHaveProp('accessibilityLiveRegion', 'polite');
});

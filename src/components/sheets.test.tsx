import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderComponent} from '../../dev/testing/renderApp';
import {useDeferredVisibility} from '../hooks/useOpenModals';
import {ActionSheet, BottomSheet, DateRangeSheet, DateSheet} from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function finishAnimations() {
  act(() => jest.advanceTimersByTime(200));
  act(() => jest.advanceTimersByTime(200));
}

it('runs the chosen action only after the sheet has closed', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        isVisible={isVisible}
        title="Menu"
        actions={[{title: 'Share', onPress}]}
        onClose={() => setIsVisible(false)}
      />
    );
  }
  await renderComponent(<Menu />);

  fireEvent.press(screen.getByText('Share'));
  expect(onPress).not.toHaveBeenCalled();
  finishAnimations();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('opens a sheet only after the previous one has closed', async () => {
  function Steps() {
    const [step, setStep] = useState(1);
    return (
      <>
        <BottomSheet isVisible={step === 2} title="Second" onClose={() => {}} />
        <BottomSheet isVisible={step === 1} title="First" onClose={() => setStep(2)} />
      </>
    );
  }
  await renderComponent(<Steps />);

  fireEvent.press(screen.getByLabelText('Close sheet'));
  expect(screen.queryByText('Second')).toBeNull();
  finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

it('opens a sheet only after the modal of an unmounted sheet is gone', async () => {
  await renderComponent(<BottomSheet key="first" isVisible title="First" onClose={() => {}} />);

  screen.rerender(<BottomSheet key="second" isVisible title="Second" onClose={() => {}} />);
  expect(screen.queryByText('Second')).toBeNull();
  finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('opens deferred sheets one at a time', async () => {
  function DeferredSheet({title}: {title: string}) {
    const [isRequested, setIsRequested] = useState(true);
    const isVisible = useDeferredVisibility(isRequested);
    return (
      <BottomSheet isVisible={isVisible} title={title} onClose={() => setIsRequested(false)} />
    );
  }
  await renderComponent(
    <>
      <DeferredSheet title="First" />
      <DeferredSheet title="Second" />
    </>,
  );

  expect(screen.queryByText('Second')).toBeNull();
  fireEvent.press(screen.getByLabelText('Close sheet'));
  finishAnimations();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('selects a date in an earlier year', async () => {
  const onSelect = jest.fn();
  await renderComponent(
    <DateSheet isVisible title="Date" value="2026-03-31" onSelect={onSelect} onClose={() => {}} />,
  );

  fireEvent.press(screen.getByLabelText('Previous year'));
  fireEvent.press(screen.getByText('12'));

  expect(onSelect).toHaveBeenCalledWith('2025-03-12');
});

it('moves the calendar no further than the earliest date', async () => {
  await renderComponent(
    <DateSheet
      isVisible
      title="Date"
      value="2026-03-31"
      minDate="2026-01-10"
      onSelect={() => {}}
      onClose={() => {}}
    />,
  );

  fireEvent.press(screen.getByLabelText('Previous year'));

  expect(screen.getByText('January 2026')).toBeOnTheScreen();
});

it('orders a range whose last day is chosen first', async () => {
  const onSelect = jest.fn();
  const value = {from: '2026-03-01', to: '2026-03-02'};
  await renderComponent(
    <DateRangeSheet isVisible title="Dates" value={value} onSelect={onSelect} onClose={() => {}} />,
  );

  fireEvent.press(screen.getByText('20'));
  fireEvent.press(screen.getByText('12'));
  fireEvent.press(screen.getByText('Use these dates'));

  expect(onSelect).toHaveBeenCalledWith({from: '2026-03-12', to: '2026-03-20'});
});

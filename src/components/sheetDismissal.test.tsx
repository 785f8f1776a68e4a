import { act, render } from '@testing-library/react-native';
import '../i18n';
import { runAfterSheetCloses } from './sheetDismissal';
import { Sheet } from './Sheet';

function createSheet(isOpen: boolean) {
  return <Sheet title="Menu" isOpen={isOpen} onClose={jest.fn()} />;
}

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('runAfterSheetCloses', () => {
  test('waits for the render that removes the sheet, however late', async () => {
    const callback = jest.fn();
    const { rerender } = render(createSheet(true));

    runAfterSheetCloses(callback);
    await advanceTime();
    expect(callback).not.toHaveBeenCalled();
    rerender(createSheet(false));
    await advanceTime();

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('does not wait for a sheet that has already closed', async () => {
    const callback = jest.fn();
    const { rerender } = render(createSheet(true));
    rerender(createSheet(false));

    runAfterSheetCloses(callback);
    await advanceTime();

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

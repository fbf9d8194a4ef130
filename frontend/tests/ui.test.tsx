import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Button } from '../src/components/ui/Button';
import { ErrorBoundary } from '../src/components/ui/ErrorBoundary';
import { QueryStateView } from '../src/components/ui/QueryStateView';
import { Sheet } from '../src/components/ui/Sheet';
import { SwitchRow } from '../src/components/ui/SwitchRow';
import { Text } from '../src/components/ui/Text';
import { useToast } from '../src/components/ui/ToastProvider';
import { UiProviders } from '../src/components/ui/UiProviders';
import { ServicesContext } from '../src/contexts/ServicesContext';
import { OfflineError } from '../src/data/core/connection';
import { RootStack } from '../src/navigation/RootStack';
import { pressButton } from './support/userActions';

function renderWithProviders(element) {
  render(element, { wrapper: UiProviders });
}

describe('Sheet', () => {
  const onClose = jest.fn();

  beforeEach(() => {
    onClose.mockClear();
    renderWithProviders(<Sheet isVisible title="Filters" onClose={onClose} />);
  });

  function sendSystemBackEvent() {
    if (Platform.OS === 'android') fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    else fireEvent(screen.getByText('Filters'), 'accessibilityEscape');
  }

  function dragSheetDown(translationY) {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY, velocityY: 0 }]);
  }

  it.each([
    ['the close button', () => pressButton('Close')],
    ['the backdrop', () => fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }))],
    ["the system's back event", sendSystemBackEvent],
    ['a swipe down', () => dragSheetDown(120)],
  ])('calls onClose for %s', async (_description, requestClose) => {
    await requestClose();

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('calls onClose when another screen opens', () => {
    const navigationRef = createNavigationContainerRef();
    screen.rerender(
      <NavigationContainer ref={navigationRef}>
        <RootStack.Navigator>
          <RootStack.Screen name="AllJobs">
            {() => <Sheet isVisible title="Filters" onClose={onClose} />}
          </RootStack.Screen>
          <RootStack.Screen name="Settings">{() => null}</RootStack.Screen>
        </RootStack.Navigator>
      </NavigationContainer>,
    );

    act(() => navigationRef.navigate('Settings'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps its last content during the exit animation', () => {
    screen.rerender(<Sheet isVisible={false} title="" onClose={onClose} />);

    expect(screen.getByText('Filters', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('unmounts its content after the exit animation', async () => {
    screen.rerender(<Sheet isVisible={false} title="Filters" onClose={onClose} />);

    await waitFor(() => expect(screen.queryAllByText('Filters', { includeHiddenElements: true }).length).toBe(0));
  });
});

describe('Text', () => {
  it('stops growing at 200% of its size', () => {
    renderWithProviders(<Text>Matched jobs</Text>);

    expect(screen.getByText('Matched jobs')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});

describe('SwitchRow', () => {
  it('toggles when its title is pressed', () => {
    const onValueChange = jest.fn();
    renderWithProviders(<SwitchRow title="Reminders" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByText('Reminders'));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('toasts', () => {
  function HideButton({ onUndo = jest.fn() }) {
    const { showToast } = useToast();
    return (
      <Button
        label="Hide"
        onPress={() => showToast({ message: 'Job hidden', action: { label: 'Undo', onPress: onUndo } })}
      />
    );
  }

  it('runs the action', async () => {
    const onUndo = jest.fn();
    renderWithProviders(<HideButton onUndo={onUndo} />);
    await pressButton('Hide');

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('announces each toast, also one with a repeated message', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    renderWithProviders(<HideButton />);

    await pressButton('Hide');
    await pressButton('Hide');

    expect(announceMessage.mock.calls).toEqual([['Job hidden'], ['Job hidden']]);
  });

  it('appears once while a sheet is open', async () => {
    renderWithProviders(
      <Sheet isVisible title="Options" onClose={jest.fn()}>
        <HideButton />
      </Sheet>,
    );

    await pressButton('Hide');

    expect(screen.getAllByText('Job hidden')).toHaveLength(1);
  });
});

describe('QueryStateView', () => {
  function buildQuery({ data, error = null }) {
    return { data, error, isError: error !== null, refetch: jest.fn() };
  }

  function renderQueries(...queries) {
    renderWithProviders(
      <QueryStateView queries={queries}>{(...values) => <Text>{values.join(' and ')}</Text>}</QueryStateView>,
    );
  }

  it('shows the data of a query whose refresh failed', () => {
    renderQueries(buildQuery({ data: 'profile' }), buildQuery({ data: 'jobs', error: new Error('refresh failed') }));

    expect(screen.getByText('profile and jobs')).toBeOnTheScreen();
  });

  it('shows the skeleton until every query has data', () => {
    renderQueries(buildQuery({ data: 'profile' }), buildQuery({}));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('refetches a failed query on Retry', async () => {
    const failedQuery = buildQuery({ error: new Error('read failed') });
    renderQueries(buildQuery({}), failedQuery);

    await pressButton('Retry');

    expect(failedQuery.refetch).toHaveBeenCalledTimes(1);
  });

  it('names a missing connection as the cause', () => {
    renderQueries(buildQuery({ error: new OfflineError('jobs') }));

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});

describe('ErrorBoundary', () => {
  const renderContent = jest.fn();
  const reportError = jest.fn();

  function Content() {
    return renderContent();
  }

  beforeEach(() => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    renderContent.mockImplementation(() => {
      throw new Error('render failed');
    });
    renderWithProviders(
      <ServicesContext value={{ crashReporter: { reportError } }}>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </ServicesContext>,
    );
    consoleError.mockRestore();
  });

  it('reports the error', () => {
    expect(reportError).toHaveBeenLastCalledWith(new Error('render failed'));
  });

  it('mounts its children again on request', async () => {
    renderContent.mockImplementation(() => <Text>Matched jobs</Text>);

    await pressButton('Back to start');

    expect(screen.getByText('Matched jobs')).toBeOnTheScreen();
  });
});
